from datetime import timedelta

from fastapi import Depends, Request

from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import Context

# Carriers put thousands of users behind one address, so this only caps floods. Per-account limits stop guessing.
IP_ADDRESS_LIMIT = RateLimit("auth_ip_address", max_count=3000, window=timedelta(minutes=10))


async def enforce_ip_address_limit(request: Request, context: Context) -> None:
    await enforce_rate_limit(context, IP_ADDRESS_LIMIT, subject=request.client and request.client.host)


IpAddressLimit = Depends(enforce_ip_address_limit)
