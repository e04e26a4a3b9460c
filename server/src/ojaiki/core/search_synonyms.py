"""Terms that Nigerians use for the same thing. A query for one term of a group matches all of them."""

from ojaiki.core.search_models import SearchSection
from ojaiki.core.search_text import split_words

Term = tuple[str, ...]

EQUIPMENT_SYNONYMS = [
    "generator, gen, genset",
    "refrigerator, fridge, refrigeration",
    "television, tv, telly",
    "motorcycle, okada, motorbike, achaba",
    "tricycle, keke, keke napep, keke marwa",
    "ac, air conditioner, air conditioning, aircon, split unit",
    "pop, plaster of paris",
    "tyre, tire",
    "cctv, security camera, surveillance camera",
    "aluminium, aluminum",
    "jewellery, jewelry",
]
OCCUPATION_SYNONYMS = [
    "plumber, plumbing",
    "tailor, fashion designer, seamstress, dressmaker, sewing",
    "electrician, electrical, wiring, rewire",
    "vulcanizer, vulcaniser, tyre repair, tire repair",
    "carpenter, carpentry, woodwork, furniture maker",
    "mechanic, auto repair, car repair, auto technician",
    "panel beater, auto body",
    "welder, welding, fabricator, iron bender",
    "bricklayer, mason, masonry",
    "painter, painting",
    "tiler, tiling",
    "barber, barbing, haircut",
    "hairdresser, hair stylist, hairstylist, braider",
    "makeup, make up, mua",
    "cook, chef, caterer",
    "baker, baking, pastry",
    "cleaner, cleaning, janitor",
    "house help, househelp, housekeeper, maid",
    "nanny, babysitter, childminder",
    "driver, chauffeur",
    "dispatch rider, delivery rider, despatch rider, courier",
    "security guard, security officer, gateman, maiguard",
    "teacher, tutor, instructor",
    "lawyer, solicitor, barrister, legal officer",
    "accountant, bookkeeper, book keeper",
    "photographer, photography",
    "videographer, videography, cameraman",
    "editor, editing",
    "writer, writing, copywriter",
    "developer, dev, programmer, software engineer",
    "frontend, front end",
    "backend, back end",
    "fullstack, full stack",
    "javascript, js",
    "it, ict, information technology",
    "hr, human resources",
    "smm, social media manager",
    "va, virtual assistant",
    "mc, master of ceremonies, compere",
]
JOB_SYNONYMS = [
    "nysc, corper, corps member, youth corps, ppa",
    "intern, internship, siwes, industrial training",
    "remote, work from home, wfh",
    "full time, fulltime",
    "part time, parttime",
    "gig, freelance",
    "receptionist, front desk",
    "customer service, customer care, customer support, call centre, call center",
    "sales rep, sales representative, sales girl, sales boy, salesperson, sales attendant",
    "pos, pos agent, pos attendant",
    "admin, administrative, administrator",
    "waiter, waitress",
    "storekeeper, store keeper",
]
PRODUCT_SYNONYMS = [
    "used, tokunbo, tokumbo, fairly used, uk used, london used, foreign used, second hand, secondhand, okrika",
    "phone, smartphone, handset",
    "laptop, notebook",
    "earbuds, earpiece, earphones",
    "power bank, powerbank",
    "ps, playstation",
    "sofa, couch, settee",
    "cooker, stove",
    "washing machine, washer",
    "sneakers, trainers",
    "slippers, slides, palms",
    "ankara, wax print",
    "aso ebi, asoebi",
    "aso oke, asooke",
    "wig, weavon",
    "suv, jeep",
    "benz, mercedes",
    "bicycle, bike",
    "garri, gari",
]

# Words that describe the whole section, as in "driver job", "fridge for sale" or "tailor Oyo State".
LOCATION_WORDS = {"state", "nigeria"}
GENERIC_WORDS = {
    SearchSection.JOBS: LOCATION_WORDS
    | {"job", "jobs", "vacancy", "vacancies", "needed", "wanted", "hiring", "urgent"},
    SearchSection.MARKETPLACE: LOCATION_WORDS | {"buy", "sale", "cheap", "price"},
    SearchSection.DIRECTORY: LOCATION_WORDS | {"hire", "need", "needed", "near", "nearby", "good", "best"},
}


def index_synonyms(groups: list[str]) -> dict[Term, list[Term]]:
    term_groups = [[tuple(split_words(term)) for term in group.split(",")] for group in groups]
    return {term: terms for terms in term_groups for term in terms}


SYNONYMS = {
    SearchSection.JOBS: index_synonyms(EQUIPMENT_SYNONYMS + OCCUPATION_SYNONYMS + JOB_SYNONYMS),
    SearchSection.MARKETPLACE: index_synonyms(EQUIPMENT_SYNONYMS + PRODUCT_SYNONYMS),
    SearchSection.DIRECTORY: index_synonyms(EQUIPMENT_SYNONYMS + OCCUPATION_SYNONYMS),
}
SYNONYM_WORDS = {section: {word for term in terms for word in term} for section, terms in SYNONYMS.items()}
MAX_TERM_LENGTH = max(len(term) for terms in SYNONYMS.values() for term in terms)


def match_first_term(section: SearchSection, words: list[str]) -> tuple[int, list[Term]]:
    """Return the word count of the longest term that starts `words`, and the terms that it matches."""
    for word_count in range(min(MAX_TERM_LENGTH, len(words)), 0, -1):
        term = tuple(words[:word_count])
        singular_term = (*term[:-1], term[-1].removesuffix("s"))
        if synonyms := SYNONYMS[section].get(term) or SYNONYMS[section].get(singular_term):
            return word_count, synonyms if term in synonyms else [term, *synonyms]
    return 1, [(words[0],)]


def expand_synonyms(section: SearchSection, words: list[str]) -> list[list[Term]]:
    """Return the alternatives for each term of a query. A listing must contain one alternative of each."""
    remaining_words = [word for word in words if word not in GENERIC_WORDS[section]] or words
    alternatives = []
    while remaining_words:
        word_count, terms = match_first_term(section, remaining_words)
        alternatives.append(terms)
        remaining_words = remaining_words[word_count:]
    return alternatives
