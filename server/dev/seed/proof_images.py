"""Draws proof screenshots that look like a social profile page."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFont

from ojaiki.reference_data.campaigns import TaskAction

WIDTH, HEIGHT = 360, 560
TEXT_COLOR, MUTED_COLOR, BUTTON_COLOR = "#0F172A", "#64748B", "#E2E8F0"
# The background and the foreground of a post's tile.
TILE_COLORS = [
    ("#FDE68A", "#B45309"), ("#FBCFE8", "#BE185D"), ("#1E3A8A", "#93C5FD"), ("#BBF7D0", "#15803D"),
    ("#7C2D12", "#FDBA74"), ("#DDD6FE", "#6D28D9"), ("#134E4A", "#5EEAD4"), ("#FED7AA", "#C2410C"),
]  # fmt: skip
BUTTON_LABELS = {
    TaskAction.FOLLOW: "Following",
    TaskAction.SUBSCRIBE: "Subscribed",
    TaskAction.LIKE: "Liked",
    TaskAction.COMMENT: "Commented",
    TaskAction.SHARE: "Shared",
    TaskAction.REVIEW: "Reviewed",
}
FONTS = {size: ImageFont.load_default(size) for size in (13, 20, 34)}


def draw_posts(canvas: ImageDraw.ImageDraw, random: Random) -> None:
    for index in range(9):
        left, top = index % 3 * 121, 246 + index // 3 * 121
        background, foreground = random.choice(TILE_COLORS)
        canvas.rectangle((left, top, left + 118, top + 118), background)
        center = (left + 59, top + 59)
        canvas.regular_polygon((center, 40), random.choice([4, 6, 24]), random.choice([0, 45]), foreground)
        canvas.circle(center, random.randint(10, 22), background)


def draw_proof_image(*, page_name: str, action: TaskAction, number: int) -> bytes:
    """Return a JPEG. `number` sets the clock and the follower count, so each number gives a different file."""
    random = Random(page_name)
    image = Image.new("RGB", (WIDTH, HEIGHT), "white")
    canvas = ImageDraw.Draw(image)
    canvas.text((18, 10), f"{7 + number // 60 % 15}:{number % 60:02}", TEXT_COLOR, FONTS[13])
    canvas.rounded_rectangle((316, 13, 342, 24), 3, TEXT_COLOR)
    canvas.text((18, 44), page_name[:30], TEXT_COLOR, FONTS[20], stroke_width=0.4)
    background, foreground = random.choice(TILE_COLORS)
    canvas.circle((60, 128), 42, background)
    canvas.text((60, 128), page_name.lstrip("@")[0].upper(), foreground, FONTS[34], anchor="mm")
    counts = {"posts": random.randint(20, 400), "followers": random.randint(900, 8000) + number, "following": 214}
    for index, (label, count) in enumerate(counts.items()):
        canvas.text((150 + index * 80, 118), f"{count:,}", TEXT_COLOR, FONTS[20], anchor="mm")
        canvas.text((150 + index * 80, 140), label, MUTED_COLOR, FONTS[13], anchor="mm")
    canvas.rounded_rectangle((18, 186, WIDTH - 18, 230), 10, BUTTON_COLOR)
    canvas.text((WIDTH / 2, 208), BUTTON_LABELS[action], TEXT_COLOR, FONTS[20], anchor="mm", stroke_width=0.4)
    draw_posts(canvas, random)
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=85)
    return buffer.getvalue()
