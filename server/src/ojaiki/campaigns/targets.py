"""Finds the link in pasted text and reduces it to one canonical form. The server never requests a target."""

import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, unquote, urlsplit

from ojaiki.campaigns.errors import InvalidTargetError
from ojaiki.campaigns.target_formats import CANONICALIZERS, PLATFORM_HOSTS, Link
from ojaiki.core.text import normalize_text
from ojaiki.reference_data.campaigns import Platform

MAX_TARGET_URL_LENGTH = 500

LINK_CHARACTERS = r"[\w.~:/?#@!$&*+;=%\\-]*"
SCHEME = r"[a-z][a-z0-9-]{1,20}://|(?:javascript|mailto|data|tel|sms):"
LINK_PATTERN = re.compile(
    rf"(?:\b(?P<scheme>{SCHEME})|(?<![\w@.-])[\w-]+(?:\.[\w-]+)*\.[a-z]{{2,}}){LINK_CHARACTERS}", re.IGNORECASE
)
# A web link that directly follows a word or another link, rather than being a parameter or a path of one.
ADJOINING_LINK = re.compile(r"(?<![=/])(?=https?://)", re.IGNORECASE)
TRAILING_PUNCTUATION = ".!?:;*~"
HOST_PREFIX = re.compile(r"^(?:www|m|web|mobile|mbasic|touch)\.")
PATH_SEGMENT = re.compile(r"[\w.@+~:-]+")

STORE_HOSTS = {"play.google.com", "apps.apple.com", "itunes.apple.com", "appgallery.huawei.com"}
SHORTENER_HOSTS = {"bit.ly", "tinyurl.com", "t.co", "fb.me", "goo.gl", "cutt.ly", "rb.gy", "is.gd", "wa.link"}
REDIRECT_HOSTS = {"l.instagram.com", "l.facebook.com", "lm.facebook.com", "l.wl.co"}


@dataclass(frozen=True)
class CampaignTarget:
    platform: Platform
    url: str


def parse_target_url(text: str) -> CampaignTarget:
    """Return the one platform link in `text`. Other words, and links that are not targets, may surround it."""
    targets = set()
    errors = []
    for match in LINK_PATTERN.finditer(ADJOINING_LINK.sub(" ", normalize_text(text))):
        link_text = match[0].rstrip(TRAILING_PUNCTUATION)
        try:
            targets.add(parse_link(link_text if match["scheme"] else f"https://{link_text}"))
        except InvalidTargetError as error:
            errors.append(error)
    if len(targets) > 1:
        raise InvalidTargetError("multiple_links", f"text has target_count={len(targets)} links")
    if targets:
        return targets.pop()
    # A word such as "tolu.styles" also parses as an unsupported host, so any other cause is more useful.
    errors.sort(key=lambda error: error.code == "unsupported_host")
    raise errors[0] if errors else InvalidTargetError("no_link", "text has no link")


def parse_link(url: str) -> CampaignTarget:
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https"):
        raise InvalidTargetError("unsupported_scheme", f"scheme={parts.scheme} is not http or https")
    # The whole authority is compared, so a user name, a password or a port never matches a platform's host.
    host = HOST_PREFIX.sub("", parts.netloc.lower())
    platform = get_host_platform(host)
    segments = [unquote(segment) for segment in parts.path.split("/") if segment]
    if not segments:
        raise InvalidTargetError("missing_page", f"the link to host={host} has no path")
    if not all(PATH_SEGMENT.fullmatch(segment) and segment.strip(".") for segment in segments):
        raise InvalidTargetError("malformed_link", "the path has a segment that is not a name or an id")
    canonical_url = CANONICALIZERS[platform](Link(host, segments, dict(parse_qsl(parts.query)))).build_url()
    if len(canonical_url) > MAX_TARGET_URL_LENGTH:
        raise InvalidTargetError("malformed_link", f"the link exceeds MAX_TARGET_URL_LENGTH={MAX_TARGET_URL_LENGTH}")
    return CampaignTarget(platform, canonical_url)


def get_host_platform(host: str) -> Platform:
    if host in STORE_HOSTS:
        raise InvalidTargetError("store_link", f"host={host} is an app store")
    if host in SHORTENER_HOSTS:
        raise InvalidTargetError("shortened_link", f"host={host} is a link shortener")
    if host in REDIRECT_HOSTS:
        raise InvalidTargetError("redirect_link", f"host={host} redirects to other sites")
    if host not in PLATFORM_HOSTS:
        raise InvalidTargetError("unsupported_host", "the link's host is not in PLATFORM_HOSTS")
    return PLATFORM_HOSTS[host]


def find_target_handle(target: CampaignTarget) -> str | None:
    """Return the account that the link names, as `@name`, if it names one."""
    parts = urlsplit(target.url)
    first_segment, *other_segments = unquote(parts.path).strip("/").split("/")
    if first_segment.startswith("@"):
        return first_segment
    is_profile = parts.netloc in ("instagram.com", "facebook.com", "t.me") and not other_segments and not parts.query
    is_x_account = target.platform == Platform.X and first_segment != "i"
    return f"@{first_segment}" if (is_profile or is_x_account) and not first_segment.startswith("+") else None
