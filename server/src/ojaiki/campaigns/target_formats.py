"""The link forms of each platform. User names are case-insensitive and are lower-cased; ids keep their case."""

from collections.abc import Callable
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from ojaiki.campaigns.errors import InvalidTargetError
from ojaiki.reference_data.campaigns import Platform

PLATFORM_HOSTS = {
    **dict.fromkeys(["instagram.com", "instagr.am"], Platform.INSTAGRAM),
    **dict.fromkeys(["tiktok.com", "vm.tiktok.com", "vt.tiktok.com"], Platform.TIKTOK),
    **dict.fromkeys(["facebook.com", "fb.com", "fb.watch"], Platform.FACEBOOK),
    **dict.fromkeys(["x.com", "twitter.com"], Platform.X),
    **dict.fromkeys(["youtube.com", "music.youtube.com", "youtu.be"], Platform.YOUTUBE),
    **dict.fromkeys(["whatsapp.com", "chat.whatsapp.com", "api.whatsapp.com", "wa.me"], Platform.WHATSAPP),
    **dict.fromkeys(["t.me", "telegram.me"], Platform.TELEGRAM),
}

# First path segments that redirect, ask for a sign-in or belong to no account.
INSTAGRAM_SITE_PATHS = {"linkshim", "accounts", "oauth", "invites", "explore", "direct", "p", "reel", "reels"}
FACEBOOK_SITE_PATHS = {"l.php", "l", "flx", "login", "dialog", "sharer", "plugins", "offsite", "recover", "home"}
X_SITE_PATHS = {"intent", "share", "login", "home", "search", "explore", "account", "settings", "safety", "oauth"}
TELEGRAM_SITE_PATHS = {"iv", "share", "proxy", "socks", "login", "auth", "invoice", "joinchat", "confirmphone"}

FACEBOOK_ID_PARAMETERS = ("story_fbid", "fbid", "id", "v")


@dataclass(frozen=True)
class Link:
    host: str
    segments: list[str]
    parameters: dict[str, str] = field(default_factory=dict)

    def build_url(self) -> str:
        query = f"?{urlencode(self.parameters)}" if self.parameters else ""
        return f"https://{self.host}/{quote('/'.join(self.segments), safe='/@+:')}{query}"


def build_page_error(link: Link) -> InvalidTargetError:
    return InvalidTargetError("not_a_page", f"the path on host={link.host} is not a profile, post, channel or group")


def canonicalize_instagram(link: Link) -> Link:
    match link.segments:
        case ["p" | "reel" | "reels" | "tv" as kind, post_id, *_]:
            return Link("instagram.com", [kind.removesuffix("s"), post_id])
        case ["share" | "stories" | "s", _, *_]:
            return Link("instagram.com", link.segments)
        case [_, "p" | "reel" as kind, post_id]:
            return Link("instagram.com", [kind, post_id])
        case ["_u", name] | [name, *_] if name.lower() not in INSTAGRAM_SITE_PATHS:
            return Link("instagram.com", [name.lower().removeprefix("@")])
    raise build_page_error(link)


def canonicalize_tiktok(link: Link) -> Link:
    match link.segments:
        case [_] if link.host != "tiktok.com":
            return Link(link.host, link.segments)
        case ["t" | "v", _]:
            return Link(link.host, link.segments)
        case [name, *post_segments] if name.startswith("@"):
            return Link("tiktok.com", [name.lower(), *post_segments[:2]])
    raise build_page_error(link)


def canonicalize_facebook(link: Link) -> Link:
    if link.host == "fb.watch":
        return Link(link.host, link.segments[:1])
    name, *other_segments = link.segments
    name = name.lower()
    parameters = {key: link.parameters[key] for key in FACEBOOK_ID_PARAMETERS if key in link.parameters}
    lacks_id = not parameters and not other_segments and (name.endswith(".php") or name in ("watch", "photo"))
    if lacks_id or not FACEBOOK_SITE_PATHS.isdisjoint({name, name.removesuffix(".php")}):
        raise build_page_error(link)
    return Link("facebook.com", [name, *other_segments], parameters)


def canonicalize_x(link: Link) -> Link:
    match [segment.lower() for segment in link.segments]:
        case ["i", "web", "status", post_id]:
            return Link("x.com", ["i", "status", post_id])
        case [name, "status", post_id, *_]:
            return Link("x.com", [name, "status", post_id])
        case [name, *_] if name != "i" and name not in X_SITE_PATHS:
            return Link("x.com", [name.removeprefix("@")])
    raise build_page_error(link)


def canonicalize_youtube(link: Link) -> Link:
    match link.segments, link.parameters:
        case [video_id], _ if link.host == "youtu.be":
            return Link("youtube.com", ["watch"], {"v": video_id})
        case (["watch"], {"v": video_id}) | (["shorts" | "live" | "embed", video_id], _):
            return Link("youtube.com", ["watch"], {"v": video_id})
        case ["playlist"], {"list": playlist_id}:
            return Link("youtube.com", ["playlist"], {"list": playlist_id})
        case ["channel" | "post" as kind, resource_id, *_], _:
            return Link("youtube.com", [kind, resource_id])
        case ["c" | "user" as kind, name, *_], _:
            return Link("youtube.com", [kind, name.lower()])
        case [name, *_], _ if name.startswith("@"):
            return Link("youtube.com", [name.lower()])
    raise build_page_error(link)


def canonicalize_whatsapp(link: Link) -> Link:
    match link.host, link.segments, link.parameters:
        case "whatsapp.com", ["channel", _, *_], _:
            return Link(link.host, link.segments[:3])
        case "chat.whatsapp.com", [invite_code] | ["invite", invite_code], _:
            return Link(link.host, [invite_code])
        case "wa.me", ["message" | "c" | "p" | "qr", _, *_], _:
            return Link(link.host, link.segments)
        case ("wa.me", [number], _) | (_, ["send"], {"phone": number}) if number.strip("+ ").isdecimal():
            return Link("wa.me", [number.strip("+ ")])
    raise build_page_error(link)


def canonicalize_telegram(link: Link) -> Link:
    match link.segments:
        case ["joinchat", invite_code]:
            return Link("t.me", [f"+{invite_code}"])
        case [invite] if invite.startswith("+"):
            return Link("t.me", [invite])
        case ["s", name, *post_segments] | [name, *post_segments] if name.lower() not in TELEGRAM_SITE_PATHS:
            return Link("t.me", [name.lower().removeprefix("@"), *post_segments])
    raise build_page_error(link)


CANONICALIZERS: dict[Platform, Callable[[Link], Link]] = {
    Platform.INSTAGRAM: canonicalize_instagram,
    Platform.TIKTOK: canonicalize_tiktok,
    Platform.FACEBOOK: canonicalize_facebook,
    Platform.X: canonicalize_x,
    Platform.YOUTUBE: canonicalize_youtube,
    Platform.WHATSAPP: canonicalize_whatsapp,
    Platform.TELEGRAM: canonicalize_telegram,
}
