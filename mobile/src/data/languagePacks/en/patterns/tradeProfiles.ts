import { parseTradeProfiles } from '../../parseTradeProfiles';

// The first match applies, so "flower farm" precedes "farm", and the broadest cues are last.
export const tradeProfiles = parseTradeProfiles(`
wedding photo*: weddingphotographer weddingphotography photographer behindthelens weddings: a newly engaged friend
family photo*, baby photo*, newborn photo*: familyphotographer familyphotography photographer behindthelens photography: a parent you know
landscape photo*, nature photo*, wildlife photo*: naturephotography outdoorphotography photographer photographerlife behindthelens: a nature lover
photograph*, headshot*: photography photographer behindthelens photographylovers photographycommunity
videograph*, filmmak*, video editor, video production: videography filmmaking videographer videoproduction filmmakerlife: a video lover
dog groom*, pet groom*, groomer*: doggrooming doggroomer petgrooming dogs groomingsalon: a dog person
dog train*, puppy train*: dogtraining dogtrainer dogs dogowners doglife: a dog person
dog walk*, pet sit*, cat sit*, dog daycare, kennels, cattery: petcare petservices pets petowners petlovers: a pet parent
dog rescue, cat rescue, animal rescue, wildlife rescue, wildlife rehab*, animal shelter, sanctuary: animalrescue animalwelfare rescueanimals rescuelife animallovers: an animal lover
vet, vets, veterinar*: veterinary vetclinic animalcare petcare animalhealth
aquarium*, tropical fish: aquatics fishkeeping aquarium fishkeeper aquariumhobby: a fish keeper
horse*, equestrian, farrier*, riding school, livery: equestrian horses equestrianlife horsecare stablelife: a horse lover
butcher*: butcher butchery butchershop localbutcher shoplocal: your favorite home cook
fishmonger*, oyster*: seafood localseafood seafoodlover localfood shoplocal: a seafood lover
cheesemonger*, cheese shop, cheesemak*: cheesemonger cheeseshop artisancheese cheeselover shoplocal: a cheese lover
chocolat*: chocolatier chocolate chocolatemaker confectionery chocolateshop: a chocolate lover
ice cream, gelat*: icecream icecreamshop icecreamlover eatlocal shoplocal: an ice cream lover
cake*, cupcake*: cake baking cakelover cakedecorating baker: a cake lover
pizz*: pizzeria pizza pizzalover pizzamaker eatlocal: a pizza lover
fish and chip*, chippy: fishandchips chippy chipshop eatlocal supportlocal: your lunch buddy
food truck, taco truck, street food: foodtruck streetfood foodtrucklife eatlocal streeteats: your lunch buddy
caterer*, catering, personal chef, private chef: catering caterer cateringlife foodbusiness hospitality: your favorite foodie
coffee roast*, roastery: coffeeroaster specialtycoffee coffeeroasting roastery coffeecommunity: a coffee lover
brunch*: brunch brunchtime brunchlover brunchspot breakfast: your brunch buddy
tea room, tearoom, tea shop: tealover teashop teacommunity teaculture supportlocal: a tea lover
deli, grocer*, greengrocer*, farm shop, veg box: localfood shoplocal foodshop eatlocal supportlocal: your favorite foodie
brewery, brewer, brewing, beer, taproom: craftbeer brewery brewerylife drinklocal localbrewery: a beer lover
distill*: distillery craftspirits distilling distillerylife drinklocal
vineyard, winery, winemak*: vineyard winery winemaking vineyardlife wine: a wine lover
wine*: wine winelover winecommunity wineculture winelife: a wine lover
cocktail*, mobile bar, bartend*: bartender barlife cocktailbar hospitality bartending: a cocktail lover
pub, ^bar$, sports bar: publife localpub hospitality drinklocal supportlocal: your pub buddy
bees, beekeep*, honey, apiar*: beekeeping beekeeper honeybees apiary bees: a bee lover
flower farm*: flowerfarm flowerfarmer localflowers slowflowers grownnotflown: a flower lover
florist*, floral*, flower shop, ^flowers$: florist floristry floraldesign localflorist flowers: a flower lover
allotment*, veg garden*, kitchen garden*: growyourown kitchengarden gardening gardeningcommunity gardenlife: a gardener you know
garden centre, garden center, plant nursery: plantnursery gardening plants gardeningcommunity shoplocal: a plant lover
tree surge*, arborist*, tree care: arborist treesurgeon treecare arboriculture arblife: a homeowner you know
landscaping, landscaper*, lawn*, garden design*, ^gardener$: landscaping gardening gardencare landscaper gardens: a homeowner you know
poultry, chickens: poultry chickenkeeping backyardchickens chickens poultrykeeping: a chicken keeper
alpaca*, llama*: alpacas alpacafarm alpacalove farmlife farmanimals: an animal lover
goat*: goats goatlife goatlove farmanimals farmlife: an animal lover
mushroom*: mushrooms fungi mycology mushroomlove mycelium: a mushroom lover
forag*: foraging wildfood forager wildedibles nature: a nature lover
homestead*: homesteading homestead homesteadlife simpleliving selfsufficiency
farm$, farmer, farming, ranch$, dairy farm, orchard, smallholding: farmlife farming localfarm agriculture rurallife
^gardening: gardening garden gardenlife homegarden gardeningcommunity: a gardener you know
terrarium*, bonsai: plants plantlover greenthumb plantcare indoorgarden: a plant lover
barber*: barber barbershop barbering barberlife localbarber: a friend who's due a trim
braid*, loc stylist: braider hairstylist protectivestyles naturalhaircommunity behindthechair: a friend who loves good hair
nail*: nailtech nails nailartist nailtechlife nailcommunity: a friend who loves a fresh mani
lash, lashes, brow, brows: lashesandbrows beautysalon lashes brows salonlife: a beauty lover
makeup artist, mua: makeupartist mua makeup mualife makeuplover: a makeup lover
^skincare$, ^skin care$: skincare skincareroutine skincarecommunity healthyskin skinhealth: a skincare lover
^makeup$: makeup makeuplover makeupaddict beauty makeupcommunity: a makeup lover
esthetic*, aesthetician, skin clinic, med spa: esthetician skincare skinclinic skincareprofessional skinhealth: a skincare lover
tattoo*: tattoo tattooartist tattoostudio tattoocommunity tattoos: a tattoo lover
pierc*: piercer piercing piercingstudio bodypiercing piercingcommunity
massage*: massagetherapy massagetherapist bodywork wellbeing massage: someone who needs to unwind
acupunct*, reflexolog*, reiki, holistic*: holistichealth holistictherapy wellbeing complementarytherapy wellness
physio*, physical therap*: physiotherapy physio physicaltherapy physioclinic physiotherapist
chiropract*: chiropractic chiropractor chiropracticcare spinehealth healthcare
chiropod*, podiatr*: podiatry podiatrist footcare foothealth footclinic
speech therap*: speechtherapy speechtherapist speechandlanguage slp slplife
dental, dentist*, hygienist, orthodont*: dentistry dentalcare oralhealth dentalpractice dentalteam
optic*, optom*: eyecare optician eyehealth optometry localoptician
nurse, nurses, ^nursing$: nurselife nursing nurses healthcare healthcareworkers
pharmac*: pharmacy communitypharmacy pharmacist localpharmacy pharmacylife
nutritionist, dietitian, dietician, nutrition coach*, ^nutrition$: nutrition foodandhealth nutritionmatters eatwell wellbeing
mental health, self care: mentalhealth mentalhealthmatters selfcare wellbeing mentalwellness
counsel*, psycho*, psychiatr*, ^therapist$: therapy mentalhealth therapist emotionalhealth wellbeing
doula, midwi*, lactation, antenatal: birthsupport birthworker newparents maternitycare parenthood
home care, care home, nursing home: eldercare seniorcare caregivers socialcare carecommunity
funeral*: funeraldirector funeralhome funeralcare funeralservice localbusiness
pilates: pilates pilatescommunity pilatesinstructor pilateslife movement: your Pilates buddy
meditation, breathwork, mindfulness teacher: meditation mindfulness meditationteacher meditationpractice wellbeing: someone who needs to unwind
personal train*: personaltrainer personaltraining fitnesscoach fitnesscommunity fitness: your workout buddy
crossfit: crossfit crossfitcommunity functionalfitness crossfitlife gymlife: your gym buddy
powerlift*, strength*, weightlift*: strengthtraining lifting strengthcommunity gymlife training: your gym buddy
run, runn*: running runners runningcommunity runninglife runnerlife: your running buddy
boxing, kickboxing: boxing boxingtraining boxinglife boxingcommunity combatsports: your sparring partner
martial, karate, judo, jiu jitsu, taekwondo: martialarts dojo martialartslife martialartist training: your training partner
surf, surfing, surfer*: surfing surf surflife surfcommunity surfers: your surf buddy
cold water, wild swim*, open water: openwaterswimming wildswimming outdoorswimming coldwaterswimming swimming: your swim buddy
swim, swimming, swimmer*: swimming swimmer swimlife swimcommunity swim: your swim buddy
scuba, ^diving$, dive: scubadiving scuba divers divelife divecommunity: your dive buddy
kayak*, paddle*, canoe*: paddling paddlesports watersports paddlelife onthewater: your paddling buddy
sailing, boat*, narrowboat*: boating boatlife boats onthewater boatingcommunity: a boat lover
fishing, bait, angling: fishing angling fishinglife anglers fishingcommunity: your fishing buddy
ski, skiing, snowboard*: skiing snowsports mountainlife skilife wintersports: a snow lover
climb*, bouldering: climbing climbers climbingcommunity climbinglife rockclimbing: your climbing partner
hiking, hiker*: hiking hikers outdoors hikingcommunity hikinglife: your hiking buddy
golf*: golf golfer golflife golfing golfcommunity: your golf buddy
pickleball: pickleball pickleballlife pickleballaddict pickleballplayer pickleballislife: your doubles partner
skate*, skating, roller derby: skating skate skatelife skaters skateeveryday: your skate crew
tennis: tennis tennislife tennisplayer tenniscommunity tennislove: your tennis partner
football, soccer, footy, rugby, cricket, netball, hockey: grassrootssport localsport sportsclub teamsport communitysport: a teammate
danc*, ballet, ballroom: dance dancers dancecommunity dancelife dancing: someone who loves to dance
piano tun*, piano tech*: pianotuner pianotuning pianotechnician pianocare piano: a piano owner you know
piano teacher, piano lessons, guitar teacher, guitar lessons, drum teacher, music teacher, music school, singing teacher: musicteacher musiceducation musiclessons musician music: a music lover
choir*: choir choirlife singing choralmusic communitychoir: someone who loves to sing
record shop, record store, vinyl records: recordshop recordstore vinylcommunity vinyl shoplocal: a vinyl lover
dj: dj djlife djs music djing: a music lover
band, music*, singer*, songwrit*, guitar*, piano*: music musician independentmusic musicianlife musiccommunity: a music lover
theatre, theater, drama: theatre localtheatre performingarts theatrelife theatrecommunity: a theater lover
comedy, comedian: comedy standupcomedy livecomedy comedyscene standup: a comedy fan
cinema: cinema independentcinema filmlovers filmcommunity supportlocal: a movie lover
genealog*, family history: genealogy familyhistory familytree ancestry ancestors: your family historian
metal detect*: metaldetecting detectorist treasurehunting metaldetectingfinds history: a history buff
museum, heritage, history: history heritage localhistory historylovers culture: a history buff
podcast*: podcast podcasting podcaster podcastlife indiepodcast
tabletop, board game*: tabletopgames boardgames tabletop tabletopgaming boardgamecommunity: your game night crew
dnd, dungeons, warhammer: tabletop tabletopgaming ttrpg dice gamenight: your game night crew
gaming, gamer, streamer, streaming, twitch, video game*: gaming gamer videogames gamerlife gamingcommunity: a gamer you know
mechanical keyboard*: mechanicalkeyboard mechkeys keycaps customkeyboard desksetup: a keyboard nerd
lego: lego afol legofan legobuilds bricks: a LEGO fan
cosplay*, anime, manga: anime cosplay manga fandom otaku: a fellow fan
3d print*: 3dprinting 3dprinted 3dprint maker 3dprinter: a fellow maker
astronom*, stargaz*: astronomy stargazing nightsky space telescope: a stargazer
nature journal*: naturejournal naturejournaling naturestudy naturelovers nature: a nature lover
journaling: journaling journal journalingcommunity creativejournaling journalpages: a friend who journals
stationery: stationery stationeryaddict papergoods stationerylove snailmail: a stationery lover
miniature paint*: miniaturepainting minipainting paintingminiatures miniatures tabletopgaming: a fellow mini painter
stained glass, glassblow*, glass art*: glassart glassartist glasswork artglass handmadeglass: an art lover
bookshop, bookstore, book shop, bookseller: bookshop indiebookstore bookseller books shoplocal: a book lover
library: library libraries librarylife books reading: a book lover
author, novelist, poet, ^writer$: writingcommunity writerslife authorlife writing books: a book lover
potter*, ceramic*: pottery ceramics potterylife clay potter: a pottery lover
candle*: candlemaker candles candlemaking candlelover homefragrance: a candle lover
soap*: soapmaker soapmaking handmadesoap artisansoap soap: someone who loves handmade
jewel*, earrings, silversmith*: jewelrymaker jewelry jewelrydesigner handmadejewelry jewelrylover: a jewelry lover
crochet*: crochet crochetcommunity crocheter yarnlover fiberarts: a yarn lover
knitting, knitter*, yarn*: yarnlover knittingcommunity knitters fiberarts yarn: a yarn lover
embroider*, cross stitch: embroidery needlework stitching embroiderycommunity fiberarts: a crafty friend
quilt*: quilting quilter quiltingcommunity patchwork sewing: a quilt lover
tailor*, alteration*, seamstress, dressmak*: tailoring sewing sewinglife craftsmanship localbusiness
sewing, fabric, haberdash*: sewing sewingcommunity sewist sewinglife fabric: a friend who sews
leather*: leathercraft leatherwork leathergoods leatherworker handcrafted: someone who loves handmade
blacksmith*, bladesmith*, knife mak*, weld*: metalwork metalworking metalworker craftsmanship skilledtrades
calligraph*, sign writer, signwrit*, lettering: lettering handlettering letteringartist letteringcommunity typography: a lettering lover
printmak*, linocut*: printmaking printmaker printstudio printmakingcommunity artist: an art lover
upholsterer, upholstery$: upholstery upholsterer reupholstery craftsmanship furniture
antique*: antiques antiquedealer vintage antiquelover shoplocal: an antiques lover
vintage, thrift*, secondhand fashion: secondhand vintage preloved shopsecondhand vintagelover: a vintage lover
woodwork*, wood turn*, woodturn*, carpent*, joiner*, furniture maker, cabinet*: woodworking woodworker woodwork woodshop craftsmanship: a woodworking fan
plumb*, drain*: plumbing plumber plumberlife localplumber skilledtrades: a homeowner you know
heating, hvac, gas engineer: hvac heating hvaclife heatingengineer skilledtrades: a homeowner you know
electrician*, electrical: electrician electrical electricianlife localelectrician skilledtrades: a homeowner you know
solar: solar solarinstaller solarenergy renewableenergy solarpower: a homeowner you know
roofer*, roofing: roofing roofer roofingcontractor rooferlife skilledtrades: a homeowner you know
painter and decorator, painting and decorating, house painter, ^decorator$: painteranddecorator decorating paintingcontractor homeimprovement skilledtrades: a homeowner you know
diy, renovat*: diy homeimprovement renovation diyprojects homereno: a DIY lover
builder*, ^building$, building firm, building company, contractor, tiler, plaster*, handyman, flooring, decking, glazier, stonemason*: skilledtrades homeimprovement tradeslife construction localbusiness: a homeowner you know
architect*: architecture architect architecturestudio architecturelovers design: a design lover
window clean*: windowcleaning windowcleaner cleanwindows cleaningservice localbusiness
cobbler*, shoe repair*, sneaker clean*: shoecare shoerepair cobbler craftsmanship localbusiness
classic car*, ^cars$: cars carlovers carculture carlife carenthusiast: a car lover
detailing, valeting, car wash, car clean*: cardetailing detailing carcare detailer detailinglife: a car lover
gravestone*, headstone*: headstone gravecare cemeterypreservation cemetery gravestones
chimney*: chimneysweep chimneycleaning chimney fireplace chimneysafety: a friend with a fireplace
sharpening: knifesharpening sharpening sharpknives knifecare knives: your favorite home cook
cleaning, cleaner*, housekeep*: cleaning cleaningtips deepclean beforeandafter cleaningmotivation
pest, pests: pestcontrol pestmanagement pestcontrolservice exterminator localbusiness
motorcycl*, motorbike*: motorcycles motorcycle bikers motorcyclelife twowheels: your riding buddy
bike*, biking, bicycle*, cycling, cyclist*: cycling bikes cyclingcommunity cyclist cyclinglife: your riding buddy
driving: drivinginstructor drivinglessons learntodrive drivingschool learnerdriver: a new driver
mechanic, mechanics, garage$, car repair*, auto, tire shop, tyres: autorepair automotive carcare mechaniclife localgarage: a driver you know
phone repair*, computer repair*, laptop*, it support: techsupport techrepair tech technology localbusiness
removals, mover*, moving company: removals movers movingcompany movingservices localbusiness: someone thinking of moving
childcare, childmind*, daycare, nanny, preschool: childcare earlyyears earlylearning earlychildhood childcareprovider: a parent you know
spanish teacher, english teacher, french teacher, language*: languagelearning languages languageteacher education learning: a language learner
tutor, tutors, tutoring, school teacher, ^teacher: education teaching learning educator teacherlife
accountan*, accounting, bookkeep*, tax, cpa: accounting bookkeeping businessfinance bookkeeper smallbusiness: a business owner you know
mortgage*: mortgagebroker mortgages homeloans homefinance property
insurance: insurance insuranceagent insurancebroker insuranceagency localbusiness
financ*, debt, budgeting, investing, frugal*: personalfinance financialplanning finance money moneymatters
law, lawyer*, solicitor*, attorney, notary: legal legalservices law legalprofession localbusiness
career*, job search: careers careeradvice jobsearch careergrowth worklife
recruit*, hr: humanresources careers workplace worklife peopleandculture
virtual assistant: virtualassistant valife businesssupport freelancer smallbusiness: a business owner you know
copywrit*: copywriter copywriting freelancelife marketing writing: a business owner you know
web design*, web develop*, graphic*, brand design*: designer design digitaldesign designstudio designcommunity: a business owner you know
productivity: productivity timemanagement habits focus worksmarter: a busy friend
coding, programm*, software: coding programming developer softwaredevelopment tech: a developer you know
life coach*, business coach*, ^coach$, ^coaching$: coaching coach personalgrowth coachlife coachingcommunity
wedding plann*: weddingplanner weddingplanning weddings weddingindustry weddingpros: a newly engaged friend
event plann*, party hire, party plann*: eventplanning events eventprofs eventindustry localbusiness
astrolog*, tarot: astrology tarot tarotcommunity spirituality spiritualcommunity
charity, nonprofit, food bank, volunteer: charity nonprofit localcharity volunteering communitysupport
campsite, glamping, campground, holiday park: camping campsite campinglife outdoors hospitality: your camping buddy
hotel, guesthouse, b b, bed and breakfast, hostel, airbnb, holiday let*, vacation rental*: hospitality placestostay accommodation hostlife travel: your travel buddy
van life, vanlife, rv, caravan: lifeontheroad homeonwheels roadlife travel travelcommunity: your road trip buddy
gift shop, village shop, hardware, refill*: shoplocal independentshop shopsmall localshop supportlocal
homeschool*: homeschool homeschooling homeschoollife homeeducation familylife: a homeschooling friend
mum, mom, dad, grandparent*: parenting parenthood familylife parentlife parentcommunity: a parent you know
bbq, barbecue, grilling: bbq barbecue grilling bbqlife lowandslow: a barbecue lover
food blog*, food writer: foodblogger foodblog foodlover foodcommunity foodwriting: your favorite foodie
birdwatch*, birding, safari, wildlife guide: wildlife wildlifewatching naturelovers naturalworld outdoors: a nature lover
church*, community centre, community center, scout*, pta, community radio: localcommunity lovewhereyoulive communitylife communitymatters neighbors
^crafts$, ^crafting$: crafts crafting handmade crafty makersgonnamake: a crafty friend
^lifestyle, vlog*: lifestyle dailylife lifelately littlemoments dayinthelife
^cat$, cats, kitten*: cats catlovers catlife catperson meow: a cat person
^dogs$, ^dog$, breeder, puppy, greyhound: dogs doglife doglovers dogowners dogcommunity: a dog person
digital artist, mural*, abstract, portrait painter, landscape painter: artist artcommunity artistlife visualart supportartists: an art lover`);
