"""Invented jobs and gigs, newest first. Pay is in thousands of naira, and an empty location means remote."""

# title | company | type | category | city, state | pay and period | skills | duties
JOB_POSTS = """
Product Designer | Kora Pixel | full_time | design | Yaba, Lagos | 450-600 month | Figma, Prototyping, User research | Own the design of our savings app, from first sketch to release. You will work with four engineers and speak to customers every week.
Logo for a new bakery | Sweet Bite | project | design | | 85 | Branding, Illustrator | We open in Surulere next month and need a logo, a colour palette and a label for our bread bags. Two rounds of changes.
Accounts Officer | Arewa Logistics | contract | finance | Kano, Kano | 220-280 month | Excel, Sage, Reconciliation | Keep the books for a fleet of 40 trucks, prepare VAT returns and reconcile three bank accounts. Twelve months, renewable.
Front Desk Intern | Garden Hotel | internship | hospitality | Port Harcourt, Rivers | 70 month | Guest relations | Welcome guests, take bookings and learn our front office system over six months. Lunch and uniform are provided.
Delivery Rider | Swift Parcel | full_time | logistics | Ikeja, Lagos | 110-140 month | Rider's permit, Google Maps | Deliver about 15 parcels a day across the mainland. We provide the motorcycle, fuel, helmet and health cover.
Edit 12 TikTok videos | Tolu Styles | project | video | | 120 | CapCut, Captions | Turn raw phone clips from our fashion shoots into twelve short videos with captions and music, over three weeks.
Frontend Developer | Ledgerly | remote | web_development | | 700-950 month | React, TypeScript, CSS | Build the dashboard that 3,000 shops use to track stock. We pay for data and power, and meet in Lagos once a quarter.
Mathematics Teacher | Brightstar College | full_time | education | Ibadan, Oyo | 130-170 month | WAEC syllabus, Further maths | Teach SS1 to SS3 and prepare students for WAEC and JAMB. Staff housing is available on the school grounds.
IT Support Officer | Capital Clinics | full_time | technology | Wuse, Abuja (FCT) | 200-260 month | Networking, Windows, Printers | Keep 60 computers and the patient records system running across two branches, and train new staff.
Blog posts on farming | Green Acre | project | writing | | 60 | Research, SEO | Write six practical articles of 1,000 words on poultry and catfish farming for first-time farmers.
Registered Nurse | St Agnes Hospital | full_time | health | Enugu, Enugu | 180-230 month | Patient care, Midwifery | Work rotating shifts in our 30-bed maternity and general wards. A current practising licence is required.
Sales Representative | Zuma Paints | full_time | sales | Onitsha, Anambra | 120-200 month | Negotiation, Igbo | Visit building material dealers across Anambra and grow their monthly orders. Commission is paid on top.
Corper, Operations | Harvest Foods | internship | administration | Abeokuta, Ogun | 85 month | Excel, Record keeping | Serve your year with our operations team, tracking deliveries and stock. The best corpers are retained.
Online store for a shoe maker | Aba Leather Works | project | web_development | | 350 | WooCommerce, Paystack | Set up a store with 80 products, card payments and delivery rates by state, then show us how to run it.
Customer Care Agent | Lumen Solar | remote | customer_service | | 130-160 month | Hausa, Zendesk | Answer calls and WhatsApp messages from solar home customers in English and Hausa, five days a week.
Company Driver | Delta Marine | full_time | logistics | Warri, Delta | 120 month | Defensive driving | Drive staff between our Warri office and the jetty. You need a valid licence and five years on the road.
Social Media Manager | Naija Kitchen | part_time | marketing | Lekki, Lagos | 150-180 month | Instagram, Canva, Copywriting | Plan and publish five posts a week and reply to comments. You spend two days a week at the restaurant.
Clean up our sales data | Balogun Deals | project | data | | 95 | Excel, Power BI | Merge three years of sales sheets, remove duplicates and build one dashboard of our best products.
Site Engineer | Rockbase Construction | contract | engineering | Gwarinpa, Abuja (FCT) | 400-520 month | AutoCAD, Supervision | Supervise the building of 24 terrace houses, check materials and report progress each Friday.
Fashion Designer | House of Ìrẹ́tí | full_time | trades | Surulere, Lagos | 130-190 month | Pattern drafting, Bridal | Cut and sew bridal and aso ebi outfits in a workshop with steady power and industrial machines.
Pharmacist | Wellcare Pharmacy | full_time | health | Benin City, Edo | 300-350 month | Dispensing, Inventory | Run our Airport Road branch, advise customers and supervise two technicians.
Run Instagram ads for a month | Glow by Amaka | project | marketing | | 100 | Meta Ads, Copywriting | Plan, launch and tune ads for our skincare range, with a short report every week. We fund the ad account.
Poultry Farm Supervisor | Plateau Farms | full_time | agriculture | Jos, Plateau | 140-170 month | Poultry, Record keeping | Look after 12,000 layers and a team of six. You live on the farm in a one-bedroom flat.
C# Developer | Northgate Systems | full_time | technology | Victoria Island, Lagos | 9600-13200 year | .NET, SQL Server, Azure | Extend the loan platform used by 30 microfinance banks. Three days a week in the office.
Security Guard | Shield Guards | full_time | security | Kaduna, Kaduna | 75-85 month | Access control | Guard a residential estate in Barnawa, four days on and two days off. We train and kit you.
Cook | Mama Put Express | full_time | hospitality | Uyo, Akwa Ibom | 90-110 month | Soups, Food hygiene | Cook afang, edikang ikong and rice dishes for about 200 customers a day, with two assistants.
Wedding highlight film | | project | video | Ikeja, Lagos | 250 | Premiere Pro, Colour grading | Film our traditional wedding on a Saturday in March and deliver a five-minute highlight film.
Data Analyst | Agrolink | remote | data | | 450-600 month | SQL, Python, Looker | Find out why farmers stop ordering, and build the weekly numbers that our field teams plan with.
Home Lesson Tutor | | part_time | education | Maitama, Abuja (FCT) | 6 hour | Phonics, Primary maths | Teach two children aged six and nine on three afternoons a week at our home.
Solar Electrician | Lumen Solar | contract | trades | Ilorin, Kwara | 12-15 day | Inverters, Wiring | Install panels, inverters and batteries in homes and shops. Tools and transport are provided.
POS Attendant | Quickcash Point | full_time | sales | Owerri, Imo | 70 month | Cash handling | Serve customers at our kiosk near the university gate and balance the till each evening.
Proofread a 180-page thesis | | project | writing | | 45 | Proofreading, APA style | Correct the grammar and references of a public health thesis within ten days, with tracked changes.
HR Officer | Crestline Plastics | full_time | administration | Ota, Ogun | 250-320 month | Payroll, Recruitment | Handle hiring, leave and payroll for 140 factory and office staff. A staff bus runs from Iyana Ipaja.
Legal Associate | Bello and Okafor | full_time | legal | Garki, Abuja (FCT) | 300-400 month | Drafting, Litigation | Draft commercial agreements and appear in the High Court. Two to four years after call to the bar.
Generator Technician | Powerline Services | full_time | engineering | Port Harcourt, Rivers | 160-210 month | Diesel engines, Perkins | Service and repair generators from 20 to 500 kVA at banks and hotels around the city.
Flyers for a church conference | Grace Chapel | project | design | | 40 | Photoshop, Typography | Design one flyer, one roll-up banner and five social media cards for our youth conference.
Live-out Nanny | | full_time | domestic | Ajah, Lagos | 100-120 month | Childcare, First aid | Care for a two-year-old from Monday to Friday, 7am to 5pm. Please bring two references.
Storekeeper | Sahel Grains | full_time | logistics | Maiduguri, Borno | 110-130 month | Inventory, Excel | Receive and issue bags of maize and sorghum, and keep the stock records of two warehouses.
Backend Developer | Paylane | remote | web_development | | 900-1300 month | Python, PostgreSQL, Docker | Design the services behind our payroll product, review code and share the on-call rota.
Survey data entry | Insight Field Research | project | data | | 70 | Data entry, SPSS | Enter 900 scanned questionnaires into our template within two weeks. We check one in ten.
Marketing Executive | Calabar Resorts | full_time | marketing | Calabar, Cross River | 170-220 month | Events, Partnerships | Bring conferences and weddings to our 80-room resort, and lead our carnival season campaign.
Laboratory Scientist | Medview Diagnostics | full_time | health | Akure, Ondo | 190-240 month | Haematology, Quality control | Run routine tests and keep our quality records ready for inspection.
Carpenter | Emeka Woodworks | contract | trades | Aba, Abia | 45-55 week | Wardrobes, Spraying | Build and fit wardrobes and kitchen cabinets for a 40-room hotel. About four months of work.
Hausa voice-over and subtitles | Arewa Learning | project | video | | 110 | Hausa, Subtitling | Record and subtitle ten two-minute health lessons in clear, everyday Hausa.
Cashier | Everyday Supermarket | part_time | sales | Asaba, Delta | 55 month | Cash handling | Work the evening till from 4pm to 9pm, five days a week. It suits a student.
Graphic Design Intern | Inkwell Print | internship | design | Osogbo, Osun | 50 month | CorelDRAW, Photoshop | Learn to prepare banners, books and cards for print. SIWES students are welcome.
Fix a slow WordPress site | Campus Gist | project | web_development | | 75 | WordPress, Caching | Our news site takes nine seconds to open on a phone. Find the cause and bring it under three.
Loan Officer | Benue Trust Microfinance | full_time | finance | Makurdi, Benue | 140-180 month | Credit analysis, Tiv | Visit market traders, assess their businesses and follow up weekly repayments.
Virtual Assistant | Coker Consulting | remote | administration | | 180-220 month | Google Workspace, Scheduling | Manage two partners' calendars, book travel and prepare meeting notes.
Extension Officer | Rima Rice | contract | agriculture | Sokoto, Sokoto | 160-190 month | Hausa, Irrigation | Train 400 rice farmers through the dry season and record their yields. A motorcycle is provided.
Business plan for a laundry | Fresh Fold | project | writing | | 90 | Business writing, Forecasting | Write a 20-page plan with three years of projections for our bank loan application.
A/C Installer | Coolair Services | full_time | trades | Festac, Lagos | 120-150 month | Split units, Brazing | Install and service split units in homes and offices, with an apprentice and a van.
English Teacher | Unity Academy | full_time | education | Yola, Adamawa | 100-130 month | Literature, Lesson planning | Teach English to JSS1 to JSS3 and run the debate club.
Restaurant Waiter | Creek View | part_time | hospitality | Yenagoa, Bayelsa | 5 day | Table service | Serve guests on Friday, Saturday and Sunday evenings. You keep your tips.
Email campaign for a book launch | Ink and Kola Press | project | marketing | | 65 | Mailchimp, Copywriting | Write and schedule five emails to 4,000 readers ahead of our launch in February.
General Manager | Confluence Water | full_time | administration | Lokoja, Kogi | 500-650 month | Operations, Budgeting | Lead a table water factory of 55 people, from production to distribution in three states.
Content Writer | Money Sense | remote | writing | | 200-260 month | Personal finance, SEO | Write three clear articles a week that help young Nigerians save and avoid debt.
Plumber | Rockbase Construction | contract | trades | Lafia, Nasarawa | 10-13 day | PPR pipes, Drainage | Fit water and waste pipes in a new 60-room student hostel. Site accommodation is provided.
Pitch deck redesign | Agrolink | project | design | | 150 | PowerPoint, Infographics | Redesign our 16-slide investor deck and give us an editable template.
Photographer | Little Stars Studio | part_time | other | Ado-Ekiti, Ekiti | | Portraits, Lightroom | Shoot birthday and graduation portraits at weekends. Pay depends on your portfolio.
"""  # noqa: E501
