"""The seed campaigns. Every link is invented."""

from typing import NamedTuple


class SeedCampaign(NamedTuple):
    # An index into the seed members, or None for the advertiser test login.
    advertiser_index: int | None
    action: str
    link: str
    name: str
    reward_naira: int
    quantity: int
    approved_count: int = 0
    instructions: str = ""


STAY_FOLLOWING = "Use your main account and stay following for at least 30 days."

# The advertiser login's campaigns, one in each state.
BUSY_CAMPAIGN = SeedCampaign(None, "follow", "instagram.com/tolu.styles", "", 50, 80, 22, STAY_FOLLOWING)
COMPLETED_CAMPAIGN = SeedCampaign(None, "like", "instagram.com/reel/DemoTolu01", "Tolu Styles", 25, 10, 10)
PAUSED_CAMPAIGN = SeedCampaign(None, "follow", "tiktok.com/@tolu.styles", "", 40, 150, 2)
CANCELLED_CAMPAIGN = SeedCampaign(None, "share", "x.com/tolustyles/status/1001", "", 30, 50, 1)

# Campaigns in which the earner login has a proof.
EARNER_CAMPAIGNS = {
    "paid": SeedCampaign(1, "subscribe", "youtube.com/@ngozibakes", "Ngozi Bakes", 70, 40),
    "paid_automatically": SeedCampaign(4, "follow", "x.com/abashoemakers", "", 45, 100),
    "paid_on_second_attempt": SeedCampaign(3, "follow", "tiktok.com/@dancewithkemi", "", 60, 50),
    "paid_after_dispute": SeedCampaign(6, "review", "facebook.com/segunautocare", "Segun Auto Care", 75, 20),
    "pending": SeedCampaign(2, "follow", "facebook.com/emekawoodworks", "Emeka Woodworks", 70, 60),
    "rejected": SeedCampaign(5, "like", "instagram.com/p/DemoHenna01", "Aisha’s Henna", 30, 100),
    "rejected_twice": SeedCampaign(7, "share", "facebook.com/share/p/DemoFish1", "Calabar Fresh Fish", 55, 40),
    "disputed": SeedCampaign(8, "comment", "youtu.be/DemoFarm001", "Jos Farm Diaries", 60, 30),
}

OTHER_CAMPAIGNS = [
    SeedCampaign(1, "subscribe", "youtube.com/@naijakitchendemo", "Naija Kitchen", 120, 25, 11),
    SeedCampaign(3, "comment", "tiktok.com/@dancewithkemi/video/7001", "", 100, 15, 10, "Say which step you like."),
    SeedCampaign(0, "share", "x.com/kanofabrics/status/2002", "", 78, 30, 10),
    SeedCampaign(9, "subscribe", "t.me/techjobsng_demo", "Tech Jobs NG", 85, 20, 2),
    SeedCampaign(0, "follow", "whatsapp.com/channel/0029VaBalogun", "Balogun Deals", 80, 20, 2),
    SeedCampaign(1, "like", "youtu.be/DemoJollof1", "Naija Kitchen", 25, 10, 1),
    SeedCampaign(1, "comment", "youtu.be/DemoEgusi01", "Naija Kitchen", 55, 12, 1, "Watch at least two minutes first."),
    SeedCampaign(3, "share", "tiktok.com/@dancewithkemi/video/7002", "", 45, 14, 1),
    SeedCampaign(0, "follow", "instagram.com/kanofabrics", "", 90, 10, 2, STAY_FOLLOWING),
    SeedCampaign(2, "review", "facebook.com/emekawoodworks", "Emeka Woodworks", 60, 10, 0, "For past customers only."),
    SeedCampaign(2, "like", "instagram.com/reel/DemoWood01", "Emeka Woodworks", 20, 200),
    SeedCampaign(4, "follow", "instagram.com/abashoemakers", "", 40, 250),
    SeedCampaign(4, "subscribe", "chat.whatsapp.com/DemoAbaShoes", "Aba Shoe Wholesale", 60, 100),
    SeedCampaign(5, "follow", "tiktok.com/@aishahenna", "", 35, 120),
    SeedCampaign(5, "comment", "instagram.com/p/DemoHenna02", "Aisha’s Henna", 65, 25),
    SeedCampaign(6, "follow", "facebook.com/segunautocare", "Segun Auto Care", 30, 150),
    SeedCampaign(6, "subscribe", "youtube.com/@segunautocare", "Segun Auto Care", 75, 80),
    SeedCampaign(7, "like", "whatsapp.com/channel/0029VaFish/112", "Calabar Fresh Fish", 20, 100),
    SeedCampaign(7, "share", "whatsapp.com/channel/0029VaFish/115", "Calabar Fresh Fish", 70, 40),
    SeedCampaign(8, "subscribe", "youtube.com/@josfarmdiaries", "Jos Farm Diaries", 50, 200),
    SeedCampaign(8, "like", "x.com/josfarmdiaries/status/3003", "", 20, 60),
    SeedCampaign(9, "like", "t.me/techjobsng_demo/418", "Tech Jobs NG", 20, 150),
    SeedCampaign(9, "follow", "x.com/techjobsng_demo", "Tech Jobs NG", 35, 300),
    SeedCampaign(10, "follow", "instagram.com/ola.adire", "Ọlá Àdìrẹ", 55, 180, 0, STAY_FOLLOWING),
    SeedCampaign(10, "share", "instagram.com/reel/DemoAdire1", "Ọlá Àdìrẹ", 60, 30),
    SeedCampaign(10, "like", "tiktok.com/@ola.adire/video/7003", "Ọlá Àdìrẹ", 20, 400),
    SeedCampaign(11, "subscribe", "t.me/halimajamb_demo", "JAMB with Halima", 45, 220),
    SeedCampaign(11, "comment", "facebook.com/share/p/DemoJamb1", "JAMB with Halima", 50, 35),
]
