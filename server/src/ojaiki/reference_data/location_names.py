"""The 36 states and the FCT. Each lists its capital first, then its other main towns and areas."""

CITIES_BY_STATE = {
    "Abia": "Umuahia, Aba, Ohafia, Arochukwu, Bende, Osisioma",
    "Abuja (FCT)": (
        "Central Area, Wuse, Wuse 2, Garki, Maitama, Asokoro, Gwarinpa, Jabi, Utako, Kubwa, Lugbe, Lokogoma, Apo, "
        "Life Camp, Katampe, Guzape, Gudu, Durumi, Dutse, Nyanya, Karu, Gwagwalada, Kuje, Bwari, Abaji, Kwali"
    ),
    "Adamawa": "Yola, Jimeta, Mubi, Numan, Ganye, Michika",
    "Akwa Ibom": "Uyo, Eket, Ikot Ekpene, Oron, Abak, Ikot Abasi",
    "Anambra": "Awka, Onitsha, Nnewi, Ekwulobia, Ihiala, Nkpor, Obosi, Ogidi",
    "Bauchi": "Bauchi, Azare, Misau, Jama'are, Ningi, Dass",
    "Bayelsa": "Yenagoa, Amassoma, Brass, Ogbia, Sagbama, Nembe",
    "Benue": "Makurdi, Gboko, Otukpo, Katsina-Ala, Vandeikya, Zaki Biam",
    "Borno": "Maiduguri, Biu, Bama, Monguno, Dikwa, Gwoza",
    "Cross River": "Calabar, Ikom, Ogoja, Ugep, Obudu, Akamkpa",
    "Delta": "Asaba, Warri, Effurun, Sapele, Ughelli, Agbor, Abraka, Oghara, Ozoro",
    "Ebonyi": "Abakaliki, Afikpo, Onueke, Ezzamgbo, Ishiagu",
    "Edo": "Benin City, Auchi, Ekpoma, Uromi, Igarra, Ugbowo",
    "Ekiti": "Ado-Ekiti, Ikere-Ekiti, Ikole-Ekiti, Ijero-Ekiti, Oye-Ekiti",
    "Enugu": "Enugu, Nsukka, Agbani, Oji River, Awgu, Independence Layout, New Haven, Trans-Ekulu",
    "Gombe": "Gombe, Kumo, Billiri, Kaltungo, Bajoga, Dukku",
    "Imo": "Owerri, Orlu, Okigwe, Mbaise, Oguta, Nekede",
    "Jigawa": "Dutse, Hadejia, Gumel, Kazaure, Birnin Kudu, Ringim",
    "Kaduna": "Kaduna, Zaria, Kafanchan, Barnawa, Kawo, Sabon Tasha, Kachia",
    "Kano": "Kano, Sabon Gari, Nassarawa GRA, Fagge, Tarauni, Gwale, Bompai, Wudil, Bichi, Rano",
    "Katsina": "Katsina, Daura, Funtua, Malumfashi, Dutsin-Ma, Kankia",
    "Kebbi": "Birnin Kebbi, Argungu, Yauri, Zuru, Jega",
    "Kogi": "Lokoja, Okene, Kabba, Idah, Anyigba, Ankpa, Ajaokuta",
    "Kwara": "Ilorin, Offa, Omu-Aran, Jebba, Lafiagi, Patigi",
    "Lagos": (
        "Ikeja, Lekki, Victoria Island, Ikoyi, Ajah, Yaba, Surulere, Lagos Island, Apapa, Gbagada, Maryland, Magodo, "
        "Ogba, Agege, Ojodu, Ojota, Ketu, Oshodi, Isolo, Mushin, Ilupeju, Shomolu, Bariga, Ebute Metta, Festac, "
        "Amuwo-Odofin, Ojo, Alimosho, Egbeda, Ikotun, Iyana Ipaja, Abule Egba, Sangotedo, Ibeju-Lekki, Ikorodu, Epe, "
        "Badagry"
    ),
    "Nasarawa": "Lafia, Keffi, Akwanga, Mararaba, Masaka, Doma",
    "Niger": "Minna, Suleja, Bida, Kontagora, New Bussa, Lapai",
    "Ogun": "Abeokuta, Ota, Ijebu-Ode, Sagamu, Mowe, Ibafo, Agbara, Ifo, Ilaro",
    "Ondo": "Akure, Ondo, Owo, Ikare, Ore, Okitipupa",
    "Osun": "Osogbo, Ile-Ife, Ilesa, Ede, Iwo, Ikirun, Ila Orangun",
    "Oyo": "Ibadan, Ogbomoso, Oyo, Iseyin, Saki, Bodija, Dugbe, Challenge, Akobo",
    "Plateau": "Jos, Bukuru, Pankshin, Shendam, Barkin Ladi, Langtang",
    "Rivers": "Port Harcourt, Obio-Akpor, Trans-Amadi, Rumuokoro, Choba, Eleme, Onne, Bonny, Omoku, Ahoada, Bori",
    "Sokoto": "Sokoto, Tambuwal, Wurno, Illela, Gwadabawa",
    "Taraba": "Jalingo, Wukari, Takum, Bali, Gembu",
    "Yobe": "Damaturu, Potiskum, Gashua, Nguru, Geidam",
    "Zamfara": "Gusau, Kaura Namoda, Talata Mafara, Anka, Gummi",
}

# Abbreviations, former names and common spellings. Case, spaces, hyphens and accents need no alias.
STATE_ALIASES = {
    "Abuja (FCT)": ["Abuja", "FCT", "Abj", "Federal Capital Territory"],
    "Akwa Ibom": ["AKS"],
    "Cross River": ["Cross Rivers", "CRS"],
    "Lagos": ["Eko", "Lag", "Lasgidi"],
    "Nasarawa": ["Nassarawa"],
    "Osun": ["Oshun"],
}
CITY_ALIASES = {
    "Benin City": ["Benin"],
    "Central Area": ["CBD", "Central Business District"],
    "Ebute Metta": ["Ebute Meta"],
    "Festac": ["Festac Town"],
    "Gwarinpa": ["Gwarimpa"],
    "Ibadan": ["IB"],
    "Ile-Ife": ["Ife"],
    "Ilesa": ["Ilesha"],
    "Jos": ["J-Town"],
    "Kaduna": ["KD"],
    "Ogbomoso": ["Ogbomosho"],
    "Ojodu": ["Berger"],
    "Osogbo": ["Oshogbo"],
    "Ota": ["Sango Ota", "Otta"],
    "Otukpo": ["Oturkpo"],
    "Port Harcourt": ["PH", "PHC", "Pitakwa"],
    "Sagamu": ["Shagamu"],
    "Saki": ["Shaki"],
    "Shomolu": ["Somolu"],
    "Victoria Island": ["VI"],
    "Wuse 2": ["Wuse II"],
    "Yenagoa": ["Yenegoa"],
}
