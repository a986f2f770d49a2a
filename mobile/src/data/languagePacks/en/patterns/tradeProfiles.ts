import { parseTradeProfiles } from '../../parseTradeProfiles';

// The first match applies, so "flower farm" precedes "farm", and the broadest cues are last.
export const tradeProfiles = parseTradeProfiles(`
wedding photo*: weddingphotographer weddingphotography photographer photographerlife behindthelens weddings
family photo*, baby photo*, newborn photo*: familyphotographer familyphotography photographer photographerlife behindthelens photography
landscape photo*, nature photo*, wildlife photo*: naturephotography outdoorphotography photographer photographerlife behindthelens
photograph*, headshot*: photographer photographerlife behindthelens photographycommunity photographylovers photography
videograph*, filmmak*, video editor, video production: videography filmmaking videographer videoproduction filmmakerlife
dog groom*, pet groom*, groomer*: doggrooming doggroomer groomerlife petgrooming dogs groomingsalon
dog train*, puppy train*: dogtraining dogtrainer dogs dogowners doglife dogcommunity
dog walk*, pet sit*, cat sit*, dog daycare, kennels, cattery: petcare petservices pets petowners petbusiness
dog rescue, cat rescue, animal rescue, wildlife rescue, animal shelter, sanctuary: animalrescue animalwelfare rescueanimals rescuelife animallovers
vet, vets, veterinar*: veterinary vetlife vetclinic animalcare petcare animalhealth
aquarium*, tropical fish: aquatics fishkeeping aquarium fishkeeper aquariumhobby
horse*, equestrian, riding school, livery: equestrian horses equestrianlife horsecare stablelife
butcher*: butcher butchery butchershop localbutcher shoplocal supportlocal
fishmonger*, oyster*: seafood localseafood seafoodlover localfood shoplocal
cheesemonger*, cheese shop, cheesemak*: cheesemonger cheeseshop artisancheese cheeselover shoplocal
chocolat*: chocolatier chocolate chocolatemaker confectionery chocolateshop shoplocal
ice cream, gelat*: icecream icecreamshop icecreamlover eatlocal shoplocal
cake*, cupcake*: cakemaker cakebusiness baker cakelover bakerlife
pizz*: pizzeria pizza pizzalover pizzamaker eatlocal supportlocal
fish and chip*, chippy: fishandchips chippy chipshop eatlocal supportlocal
food truck, taco truck, street food: foodtruck streetfood foodtrucklife eatlocal streeteats supportlocal
cater*, personal chef, private chef: catering caterer cateringlife cheflife foodbusiness hospitality
coffee roast*, roastery: coffeeroaster specialtycoffee coffeeroasting roastery coffeecommunity
tea room, tearoom, tea shop: tealover teashop teacommunity teaculture supportlocal
juice*, smoothie*: juicebar smoothiebar drinklocal supportlocal localbusiness
deli, grocer*, greengrocer*, farm shop, veg box: localfood shoplocal foodshop eatlocal supportlocal
brewery, brewer, brewing, beer, taproom: craftbeer brewery brewerylife beercommunity drinklocal localbrewery
cider*: cider craftcider ciderlover cidercommunity drinklocal
distill*: distillery craftspirits distilling distillerylife drinklocal
vineyard, winery, winemak*: vineyard winery winemaking vineyardlife wine
wine*: wine winelover winecommunity wineculture winelife
cocktail*, mobile bar, bartend*: bartender barlife cocktailbar hospitality bartending
pub, ^bar$, sports bar: publife localpub hospitality drinklocal supportlocal
bees, beekeep*, honey, apiar*: beekeeping beekeeper honeybees apiary beekeeperlife bees
flower farm*: flowerfarm flowerfarmer localflowers slowflowers grownnotflown
florist*, floral*, flower shop, ^flowers$: florist floristry floristlife floraldesign localflorist flowers
allotment*, veg garden*, kitchen garden*: growyourown kitchengarden gardening gardeningcommunity gardenlife
garden centre, garden center, plant nursery: plantnursery gardening plants gardeningcommunity shoplocal
tree surge*, arborist*, tree care: arborist treesurgeon treecare arboriculture arblife
landscaping, landscaper*, lawn*, garden design*, ^gardener$: landscaping gardening gardencare landscaper gardens localbusiness
poultry, chickens: poultry chickenkeeping backyardchickens chickens poultrykeeping
farm$, farmer, farming, ranch$, dairy farm, orchard, smallholding: farmlife farming localfarm agriculture rurallife
barber*: barber barbershop barbering barberlife localbarber barbercommunity
braid*, loc stylist: braider hairstylist protectivestyles naturalhaircommunity behindthechair
nail*: nailtech nails nailartist nailtechlife nailcommunity nailsalon
lash*, brow, brows: lashesandbrows beautysalon beautystudio beautybusiness salonlife
makeup artist, mua: makeupartist mua makeup mualife beautycommunity makeuplover
esthetic*, aesthetician, skin clinic, med spa: esthetician skincare skinclinic estheticianlife skincareprofessional skinhealth
tattoo*: tattoo tattooartist tattoostudio tattoocommunity tattoolife tattoos
pierc*: piercer piercing piercingstudio bodypiercing piercingcommunity
massage*: massagetherapy massagetherapist bodywork wellbeing localbusiness massage
acupunct*, reflexolog*, reiki, holistic*: holistichealth holistictherapy wellbeing complementarytherapy wellness
physio*, physical therap*: physiotherapy physio physicaltherapy physioclinic physiolife physiotherapist
osteopath*: osteopathy osteopath manualtherapy osteopathyclinic healthcare
chiropract*: chiropractic chiropractor chiropracticcare spinehealth healthcare
chiropod*, podiatr*: podiatry podiatrist footcare foothealth footclinic
speech therap*: speechtherapy speechtherapist speechandlanguage slp slplife
dental, dentist*, hygienist, orthodont*: dentistry dentalcare oralhealth dentalpractice dentalteam
optic*, optom*: eyecare optician eyehealth optometry localoptician
audiolog*, hearing: audiology audiologist hearingcare hearinghealth healthcare
pharmac*: pharmacy communitypharmacy pharmacist localpharmacy pharmacylife
nutritionist, dietitian, dietician, nutrition coach*, ^nutrition$: nutrition foodandhealth nutritionmatters eatwell wellbeing
counsel*, psych*, ^therapist$: therapy mentalhealth therapist emotionalhealth wellbeing
doula, midwi*, lactation, antenatal: birthsupport birthworker newparents maternitycare parenthood
home care, care home, nursing home: eldercare seniorcare caregivers socialcare carecommunity
funeral*: funeraldirector funeralhome funeralcare funeralservice localbusiness
pilates: pilates pilatescommunity pilatesinstructor pilateslife movement pilatesstudio
meditation, breathwork, mindfulness teacher: meditation mindfulness meditationteacher meditationpractice wellbeing
personal train*: personaltrainer personaltraining fitnesscoach fitnesscommunity ptlife fitness
crossfit: crossfit crossfitcommunity functionalfitness crossfitlife gymlife
powerlift*, strength*, weightlift*: strengthtraining lifting strengthcommunity gymlife training
run, runn*: running runners runningcommunity runninglife runnerlife runcommunity
boxing, kickboxing: boxing boxinggym boxinglife boxingcommunity combatsports
martial, karate, judo, jiu jitsu, taekwondo: martialarts dojo martialartslife martialartist martialartsschool
surf, surfing, surfer*: surfing surf surflife surfcommunity surfers
swim, swimming, swimmer*: swimming swimmers swimlife swimcommunity swim
scuba, diving: scubadiving scuba divers divelife divecommunity
kayak*, paddle*, canoe*: paddling paddlesports watersports paddlelife onthewater
sailing, boat*, narrowboat*: boating boatlife boats onthewater boatingcommunity
fishing, bait, angling: fishing angling fishinglife anglers fishingcommunity
ski, skiing, snowboard*: skiing snowsports mountainlife skilife wintersports
climb*, bouldering: climbing climbers climbingcommunity climbinglife rockclimbing
hiking, hiker*: hiking hikers outdoors hikingcommunity hikinglife
golf*: golf golfer golflife golfing golfcommunity
tennis: tennis tennislife tennisplayer tenniscommunity tennisclub
football, soccer, footy, rugby, cricket, netball, hockey: grassrootssport localsport sportsclub teamsport communitysport
danc*, ballet, ballroom: dance dancers dancecommunity dancestudio dancelife dancing
piano*, guitar teacher, guitar lessons, drum teacher, music teacher, music school, singing teacher: musicteacher musiceducation musiclessons musician music
choir*: choir choirlife singing choralmusic communitychoir
record shop, record store, vinyl records: recordshop recordstore vinylcommunity vinyl shoplocal
dj: dj djlife djs music mobiledj
band, music*, singer*, songwrit*, guitar*: music musician independentmusic musicianlife musiccommunity
theatre, theater, drama: theatre localtheatre performingarts theatrelife theatrecommunity
comedy, comedian: comedy standupcomedy livecomedy comedyscene standup
cinema: cinema independentcinema filmlovers filmcommunity supportlocal
museum, heritage, history: history heritage localhistory historylovers culture
podcast*: podcast podcasting podcaster podcastlife indiepodcast podcastcommunity
tabletop, board game*: tabletopgames boardgames tabletop tabletopgaming boardgamecommunity
gaming, gamer, streamer, streaming, twitch, video game*: gaming gamer videogames gamerlife gamingcommunity gaminglife
bookshop, bookstore, book shop, bookseller: bookshop indiebookstore bookseller books shoplocal booklovers
library: library libraries librarylife books reading
author, novelist, poet, ^writer$: writingcommunity writerslife authorlife writing books
potter*, ceramic*: pottery ceramics potterylife clay ceramicstudio potter
candle*: candlemaker candles candlemaking candlebusiness homefragrance
soap*: soapmaker soapmaking handmadesoap artisansoap soapbusiness
jewel*, earrings, silversmith*: jewelrymaker jewelry jewelrydesigner handmadejewelry jewelrybusiness
crochet*: crochet crochetcommunity crocheter yarnlover fiberarts crochetlife
knitting, knitter*, yarn*: yarnlover knittingcommunity knitters fiberarts yarn
embroider*, cross stitch: embroidery needlework stitching embroiderycommunity fiberarts
quilt*: quilting quilter quiltingcommunity patchwork sewing
tailor*, alteration*, seamstress, dressmak*: tailoring sewing sewinglife craftsmanship localbusiness
sewing, fabric, haberdash*: sewing sewingcommunity sewist sewinglife fabric
leather*: leathercraft leatherwork leathergoods leatherworker handcrafted
blacksmith*, weld*: metalwork metalworking metalworker craftsmanship skilledtrades
calligraph*, sign writer, signwrit*, lettering: lettering handlettering letteringartist letteringcommunity typography
printmak*, linocut*: printmaking printmaker printstudio printmakingcommunity artist
upholsterer, upholstery$: upholstery upholsterer reupholstery craftsmanship furniture
antique*: antiques antiquedealer vintage antiquelover shoplocal
vintage, thrift*, secondhand fashion: secondhand vintage preloved shopsecondhand vintagelover
woodwork*, wood turn*, woodturn*, carpent*, joiner*, furniture maker, cabinet*: woodworking woodworker woodwork woodshop craftsmanship
plumb*, drain*: plumbing plumber plumberlife localplumber skilledtrades localbusiness
heating, hvac, gas engineer: hvac heating hvaclife heatingengineer skilledtrades
electrician*, electrical: electrician electrical electricianlife localelectrician skilledtrades localbusiness
solar: solar solarinstaller solarenergy renewableenergy solarpower
roofer*, roofing: roofing roofer roofingcontractor rooferlife skilledtrades localbusiness
locksmith*, alarms, security system*: homesecurity security securitysolutions localbusiness skilledtrades
painter and decorator, painting and decorating, house painter, ^decorator$: painteranddecorator decorating paintingcontractor homeimprovement skilledtrades
builder*, building, contractor, tiler, plaster*, handyman, flooring, decking, glazier, stonemason*: skilledtrades homeimprovement tradeslife construction localbusiness
architect*: architecture architect architecturestudio architecturelovers design
window clean*: windowcleaning windowcleaner windowcleaninglife cleaningservice localbusiness
dry clean*, laundr*: laundry laundryservice drycleaning garmentcare localbusiness
cobbler*, shoe repair*, sneaker clean*: shoecare shoerepair cobbler craftsmanship localbusiness
detailing, valeting, car wash, car clean*: cardetailing detailing carcare detailer detailinglife
cleaning, cleaner*, housekeep*: cleaningservice cleaning cleaners cleaningbusiness localbusiness cleaninglife
pest*: pestcontrol pestmanagement pestcontrolservice pestcontrollife localbusiness
motorcycl*, motorbike*: motorcycles motorcycle bikers motorcyclelife twowheels
bike*, bicycle*, cycl*: cycling bikes cyclingcommunity cyclist cyclinglife bikelife
driving: drivinginstructor drivinglessons learntodrive drivingschool learnerdriver driving
mechanic*, garage$, car repair*, auto, tire shop, tyres: autorepair automotive carcare mechaniclife localgarage
phone*, computer*, laptop*, it support: techsupport techrepair tech technology localbusiness
removals, mover*, moving company: removals movers movingcompany movingservices localbusiness
childcare, childmind*, daycare, nanny, preschool: childcare earlyyears earlylearning earlychildhood childcareprovider earlyeducation
spanish teacher, english teacher, french teacher, language*: languagelearning languages languageteacher education learning
tutor, tutors, tutoring, school teacher, ^teacher$: education teaching learning educator teacherlife
accountan*, accounting, bookkeep*, tax, cpa: accounting bookkeeping businessfinance accountinglife smallbusiness accountant
mortgage*: mortgagebroker mortgages homeloans homefinance property
insurance: insurance insuranceagent insurancebroker insuranceagency localbusiness
financ*: personalfinance financialplanning finance money moneymatters
law, lawyer*, solicitor*, attorney, notary: legal legalservices law legalprofession localbusiness
recruit*, hr, career*: careers humanresources workplace worklife peopleandculture
virtual assistant: virtualassistant valife businesssupport freelancer smallbusiness
copywrit*: copywriter copywriting freelancelife marketing writing
web design*, web develop*, graphic*, brand design*: designer design digitaldesign designstudio designcommunity
life coach*, business coach*, ^coach$, ^coaching$: coaching coach personalgrowth coachlife coachingcommunity
wedding plann*: weddingplanner weddingplanning weddings weddingindustry weddingpros
event plann*, party hire, party plann*: eventplanning events eventprofs eventindustry localbusiness
astrolog*, tarot: astrology tarot tarotcommunity spirituality spiritualcommunity
charity, nonprofit, food bank, volunteer: charity nonprofit localcharity volunteering communitysupport
campsite, glamping, campground, holiday park: camping campsite campinglife outdoors hospitality
hotel, guesthouse, b b, bed and breakfast, hostel, airbnb, holiday let*: hospitality placestostay accommodation hostlife travel
van life, vanlife, rv, caravan: lifeontheroad homeonwheels roadlife travel travelcommunity
gift shop, village shop, hardware, refill*: shoplocal independentshop shopsmall localshop supportlocal
homeschool*: homeschool homeschooling homeschoollife homeeducation familylife
mum, mom, dad, grandparent*: parenting parenthood familylife parentlife parentcommunity
food blog*, food writer: foodblogger foodblog foodlover foodcommunity foodwriting
birdwatch*, birding, safari, wildlife guide: wildlife wildlifewatching naturelovers naturalworld outdoors
church*, community centre, community center, scout*, pta, community radio: localcommunity community communitylife communitymatters neighbors
breeder, puppy, greyhound: dogs doglife doglovers dogowners dogcommunity
digital artist, mural*, abstract, portrait painter, landscape painter: artist artcommunity artistlife visualart supportartists`);
