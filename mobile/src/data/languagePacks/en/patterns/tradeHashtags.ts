import { parseTradeHashtags } from '../../parseTradeHashtags';

export const tradeHashtags = parseTradeHashtags(`
butcher*: butchery butcher butchershop localbutcher shoplocal
cheese*, deli, grocer*, farm shop: localfood foodshop finefood goodfood shoplocal
chocolat*: chocolate chocolatier confectionery cacao sweets
ice cream, gelat*: icecream gelato icecreamshop scoops dessert
cater*: catering caterer eventcatering eventfood partyfood
food truck, street food: streetfood foodtruck foodtrucks eatlocal streeteats
brew*, beer, taproom: craftbeer brewery brewing localbeer beer
wine*, vineyard: wine winelover winetasting vino wineculture
pub, bar, cocktail*: hospitality drinks drinklocal barlife localbar
bees, beekeep*, honey: beekeeping beekeeper honeybees apiary honey
farm*, orchard: farming farmlife localfarm agriculture rurallife
flor*, flower*: floristry florist flowers floraldesign flowershop
barber*: barbering barber barbershop haircut barberlife
nail*: nailtech nails manicure nailcare nailinspo
lash*, brow, brows: lashesandbrows beautysalon lashes brows beautycare
tattoo*: tattoo tattooartist tattoostudio tattooart inked
massage*, spa: bodywork massagetherapy wellbeing relaxation selfcare
physio*, osteo*, chiro*: movement mobility rehab movewell recovery
pilates: pilates pilatesclass pilatesinstructor corestrength movement
nutrition*, dietitian: nutrition eatwell nutritionist balanceddiet wellbeing
counsel*, psych*, ^therapist$: therapy mentalhealth wellbeing emotionalhealth therapist
run, runn*: running runners runningcommunity runtraining runnerlife
boxing, martial, karate: martialarts training combatsports sparring discipline
surf*: surfing surf surflife waves surfers
danc*, ballet: dance dancers danceclass dancestudio dancelife
piano*, guitar*, music teacher, music school: music musician musiceducation learnmusic musicpractice
band, music*, singer*, dj: music musician livemusic independentmusic musiclife
podcast*: podcast podcasting podcaster podcastshow indiepodcast
gaming, gamer, stream*: gaming gamer videogames gameplay gamingcommunity
author, writer, poet*: writing amwriting writingcommunity writerslife books
video*, film*: videography filmmaking videographer videoproduction onset
candle*: candles candlemaker homefragrance candlelover handpoured
soap*: soapmaking handmadesoap soapmaker artisansoap bathandbody
jewel*: jewelry jewelrydesign jewelrymaking metalsmith accessories
wood*, carpent*, joiner*: woodworking carpentry joinery woodwork craftsmanship
plumb*, heating, hvac: plumbingandheating plumbing heating homerepair trades
electrician*, electrical: electrical electrician electricalwork homeimprovement trades
roof*: roofing roofer roofrepair homeimprovement trades
build*, contractor, tiler, plaster*, decorator, handyman: homeimprovement renovation trades homerepair construction
landscap*, lawn*, tree*: landscaping gardening gardencare outdoorspace gardens
window clean*: windowcleaning windowcleaner cleanwindows cleaningservice localbusiness
clean*: cleaningservice cleaning cleaners cleanhome housekeeping
bike*, bicycle*, cycl*: cycling bikes bicycle cyclist cyclinglife
driving: drivinglessons drivinginstructor learntodrive drivingschool learnerdriver
mechanic*, garage, car, auto, detailing: carcare cars automotive carmaintenance carservice
phone*, computer*: techrepair techsupport repair tech righttorepair
vet, vets, veterinar*, animal*: animalcare animalwelfare animals petcare pets
horse*, equestrian, riding: equestrian horses horseriding horsecare stablelife
mum*, mom, mommy, dad, motherhood: parenting parenthood familylife parentlife raisingkids
child*, daycare, nanny: childcare earlyyears earlylearning learningthroughplay playtime
tutor*, teacher: education learning teaching lessons tutoring
account*, bookkeep*, tax: accounting bookkeeping businessfinance tax smallbusiness
financ*, mortgage*, insurance: personalfinance financialplanning finance money moneymatters
web*, graphic*: design designer digitaldesign designstudio designprocess
coach*: coaching coach personalgrowth mindset goalsetting
wedding*, event*: eventplanning events celebration eventdesign eventideas
dent*, hygienist, orthodont*: dentistry dentalcare oralhealth dentalpractice teeth
optic*, optom*: eyecare optician eyehealth eyewear optometry
doula, midwi*, lactation: birthsupport pregnancy postpartum newparents maternity
swim*: swimming swimlessons swimschool learntoswim swimmers
climb*, boulder*: climbing bouldering climbers climbinggym climbinglife
tailor*, alteration*, seamstress, dressmak*: tailoring alterations sewing dressmaking mending
upholster*, furniture: furniture upholstery furniturerestoration craftsmanship interiors
antique*, thrift*: antiques vintage secondhand vintagefinds preloved
removal*, mover*, moving: removals movers movinghouse movingday localbusiness
law, lawyer*, solicitor*, attorney: law legal lawfirm legalservices lawyer
recruit*, hr: recruitment careers humanresources workplace peopleandculture
charity, nonprofit, food bank: charity nonprofit community volunteering givingback
hotel, guesthouse, b b, camp*: hospitality placestostay getaway staycation shortbreak`);
