import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | nagel*, nail*
Wat is [jouw|uw|jullie] ervaring hiermee?
Verzorgde handen geven elke dag een goed gevoel.
Tien kleine vlakjes, en op elk ervan telt het detail.
Elke dag een drupje olie houdt de nagelriemen soepel.

# | tattoo*, tatoe*
Zou dit iets voor [jou|u|jullie] zijn?
Elk goed idee verdient een schets.
Achter bijna elke tattoo zit een verhaal.
Neem de tijd voor het ontwerp én voor de plek.

# | fysio*, kine*, osteo*, pedicure*, podo*, tand*, mondhyg*, huisarts*, apothe*, logoped*, opticien, audicien, dietist*, *zorg, verloskund*
Wat [zou je|zou u|zouden jullie] hierover willen weten?
Met vragen hoeft niemand te blijven rondlopen.
Geen twee mensen zijn hetzelfde, dus het begint altijd met luisteren.
Schrijf vragen op vóór een afspraak, dan komt alles aan bod.

# | psycho*, *therapeut, coach, loopbaan*, lifecoach
Wat roept dit bij [jou|u|jullie] op?
Hardop denken gaat beter met z'n tweeën.
Een goed gesprek zet vaak meer in gang dan gedacht.
Opschrijven wat er speelt, geeft vaak al overzicht.

# | massage*, masseu*, wellness, sauna
Wanneer [nam jij|nam u|namen jullie] voor het laatst echt rust?
Even niets hoeven doet al zoveel.
Die ene diepe zucht zegt meestal genoeg.
Plan erna niets dringends, dan duurt de rust langer.

# | meubelma*, hout*, timmer*, schrijnwerk*
Wat [zou jij|zou u|zouden jullie] graag eens laten maken?
Goed vakwerk gaat jaren mee.
Geen twee stukken hout zijn hetzelfde.
Twee keer meten, één keer zagen.

# | loodgieter*, install*, elektri*, dak*, schoorsteen*, aannemer*, klus*, bouw*, schildersbedrijf, stukado*, tegel*
[Heb jij|Hebt u|Hebben jullie] hier weleens mee te maken gehad?
In één keer goed gedaan scheelt jaren gedoe.
Geen huis is hetzelfde, en geen klus dus ook.
Laat er bij twijfel op tijd naar kijken, dan blijft een klus klein.

# | hovenier*, tuinont*, tuinaanleg, *moestuin*
Wat is [jouw|uw|jullie] ervaring hiermee?
Van een fijne tuin is het hele jaar te genieten.
Een tuin is nooit af, en dat is juist het mooie.
Kijk eerst naar zon en bodem, en kies dan pas de planten.

# | bloem*
Wie wordt hier ook blij van?
Bloemen zeggen vaak meer dan woorden.
Met bloemen is geen week hetzelfde.
Bloemen blijven het langst mooi uit de zon en weg van de verwarming.

# | fiets*, rijwiel*
Wat is [jouw|uw|jullie] ervaring hiermee?
Op een fijne fiets valt zelfs tegenwind mee.
Aan een fiets telt elk onderdeel mee.
Een nieuw geluidje? Laat er op tijd naar kijken.

# | *rijschool, rijinstruct*
Hoe ging dit bij [jou|u|jullie] de eerste keer?
Met elke les groeit het vertrouwen.
Wat eerst onmogelijk lijkt, gaat op een dag vanzelf.
Neem de tijd: goed kijken gaat voor snel zijn.

# | *garage*, auto*, motor*
[Heb jij|Hebt u|Hebben jullie] hier weleens mee te maken gehad?
Zorgeloos de weg op, daar gaat het om.
In de werkplaats is geen dag hetzelfde.
Wacht niet te lang met een lampje of een vreemd geluid.

# | boekhoud*, account*, administrat*, belasting*, financ*, hypothe*, verzeker*, advoca*, notari*, jurist*
Welke vraag [heb jij|hebt u|hebben jullie] hierover?
Weten hoe het zit, geeft rust.
Achter alle regels en cijfers zitten gewoon mensen met plannen.
Zoek het vooraf uit, want achteraf herstellen kost meer.

# | *brouwer*, bier*, wijn*, slijter*, kroeg, bruin cafe
Met wie [zou jij|zou u|zouden jullie] hierop proosten?
In goed gezelschap smaakt alles beter.
Over smaak raken we nooit uitgepraat.
Eerst ruiken, dan pas proeven.

# | *slager*, vishandel, viswinkel, viskraam, kaas*, delicatess*, chocola*, ijssalon
Wie is hier ook dol op?
Iets lekkers maakt van een gewone dag een goede dag.
Smaak begint bij aandacht voor het vak.
Vraag aan de toonbank om advies, dat hoort erbij.

# | imker*, bijen*
Wat [zou jij|zou u|zouden jullie] hierover willen weten?
Wie bijen bezig ziet, kijkt anders naar elke bloem.
De bijen bepalen hier het tempo.
Blijf rustig in de buurt van bijen en geef ze de ruimte.

# | *boerderij*, boer, boerin, melkvee*, *teler, *tuinderij, schaap*
[Heb jij|Hebt u|Hebben jullie] dit weleens van dichtbij gezien?
Van dichtbij is het buitenleven nog mooier.
Hier bepalen de seizoenen de agenda.
Vraag het eens aan de boer zelf, die vertelt er graag over.

# | paard*, manege
Wat is [jouw|uw|jullie] ervaring hiermee?
Op stal is de rest van de dag zo vergeten.
Met paarden valt er elke dag iets te leren.
Kijk elke dag goed naar een paard, dan valt een verandering snel op.

# | *muziek*, *band, *koor, fanfare, zang*, dans*, *toneel*, *theater*
Wat is [jouw|uw|jullie] ervaring hiermee?
Het plezier komt eerst, de rest volgt vanzelf.
Wat moeiteloos lijkt, is eindeloos geoefend.
Vaak en kort oefenen werkt beter dan af en toe lang.

# | bijles*, huiswerk*, *leerkracht, leraar, taal*
Wat heeft [jou|u|jullie] hierbij geholpen?
Soms is één andere uitleg al genoeg.
Het mooiste moment blijft als het kwartje valt.
Elke dag een beetje werkt beter dan alles in één keer.

# | schoonma*, glazenwas*, opruim*, verhui*
Hoe [pak jij|pakt u|pakken jullie] dit thuis aan?
Heerlijk als het gewoon gedaan is.
Nog één keer omkijken als alles klaar is, blijft het mooiste.
Pak één ruimte tegelijk aan.

# | hotel, b b, bed and breakfast, camping
Wat geeft [jou|u|jullie] meteen een vakantiegevoel?
Er even tussenuit doet altijd goed.
Gasten tot rust zien komen verveelt nooit.
Vraag ter plekke naar de mooiste plekjes in de buurt.

# | *voetbal*, hockey*, tennis*, padel*, zwem*, surf*, zeil*, scouting
Wat is [jouw|uw|jullie] mooiste herinnering hieraan?
Samen is het altijd leuker.
Het plezier is waar het allemaal mee begint.
Gewoon een keer meedoen zegt meer dan erover lezen.

# bakery | *bakker*, taart*
Wie loopt hier ook graag een straatje voor om?
Er is altijd een reden voor iets lekkers.
Bakken blijft een kwestie van tijd, gevoel en aandacht.
Bij bakken is geduld het belangrijkste ingrediënt.

# cafe | koffie*, lunchroom
Wie is hier ook fan van?
Een goede reden om even pauze te nemen.
De kleine pauzes zijn vaak het beste van de dag.
Probeer eens iets anders dan de vaste bestelling.

# restaurant | *eethuis, cater*, food truck, foodtruck, frituur, snackbar, *toko, sushi*, pannenkoek*
Met wie [zou jij|zou u|zouden jullie] hiervoor aanschuiven?
Lekker eten is altijd een goed idee.
Mensen zien genieten blijft het mooiste van dit vak.
Moeilijk kiezen? Vraag wat de keuken zelf zou nemen.

# cooking | kook*, *koken
Hoe [doe jij|doet u|doen jullie] dit thuis?
Zelfgemaakt smaakt toch het lekkerst.
In de keuken valt altijd iets nieuws te ontdekken.
Zet alles vooraf klaar en proef tussendoor.

# yoga | *yoga*, pilates*, meditatie*
Wat is [jouw|uw|jullie] ervaring hiermee?
Even tijd voor lijf en hoofd.
Het voelt elke dag anders, en dat mag.
Forceer niets en blijf rustig doorademen.

# fitness | *trainer, crossfit*, hardlo*, *boks*, bootcamp
Wat is [jouw|uw|jullie] ervaring hiermee?
De eerste stap is de belangrijkste.
Vooruitgang komt met kleine stapjes.
Bouw rustig op: regelmaat doet meer dan één zware training.

# hair | *kapper*, barb*
Wat is [jouw|uw|jullie] ervaring hiermee?
Als het haar goed zit, zit de dag goed.
Geen twee hoofden zijn hetzelfde, en dat houdt het vak leuk.
Kies wat bij het haar past, dan zit het thuis ook goed.

# beauty | wimper*, visagi*, huid*
Wat is [jouw|uw|jullie] ervaring hiermee?
Een beetje aandacht voor [jezelf|uzelf] doet veel.
Iedereen is anders, en dat maakt dit vak zo mooi.
Verander één ding tegelijk, dan is duidelijk wat werkt.

# fashion | *kleding*, *boetiek
Is dit iets voor [jou|u|jullie], of juist niet?
In de juiste kleren voelt de dag meteen beter.
Stijl zit vaak in de kleine dingen.
Kies wat past bij minstens drie dingen uit de kast.

# handmade | kerami*, *smid, *stoffeer*, leerbewerk*, schoenmaker*, stoffen*, haken, breien
Wat [zou jij|zou u|zouden jullie] hierover willen weten?
Aan handwerk is de aandacht af te zien.
Met de handen werken verveelt nooit.
Neem de tijd, want haast is altijd terug te zien.

# art | illustr*, kunst*, lino*
Wat roept dit bij [jou|u|jullie] op?
Kunst laat anders kijken naar gewone dingen.
Alles begint met goed kijken.
Neem af en toe afstand, dan valt er meer op.

# photography | *fotogra*, video*
Wat spreekt [jou|u|jullie] aan in dit soort foto's?
Het moment gaat voorbij, het beeld blijft.
De mooiste beelden laten zich niet plannen.
Kijk eerst naar het licht en dan pas door de camera.

# travel | *reizen, reis*, wandel*
Welke herinnering roept dit bij [jou|u|jullie] op?
Er valt altijd weer iets te ontdekken.
Wie eropuit gaat, komt altijd met een verhaal thuis.
Laat ruimte in de planning voor toeval.

# interior | woon*, interieur*
Hoe [zou jij|zou u|zouden jullie] dit thuis aanpakken?
Een kleine verandering kan een heel huis anders laten voelen.
Een fijn interieur groeit stukje bij beetje.
Bekijk kleuren en materialen altijd in de ruimte zelf.

# plants | *planten*, *kwekerij
Wie heeft hier ervaring mee?
Met wat groen erbij leeft alles op.
Met planten valt er altijd iets te leren.
Kijk goed naar het blad, dat vertelt wat een plant nodig heeft.

# pets | hond*, katten*, dier*, konijn*
Hoe gaat dit bij [jou|u|jullie] thuis?
Gaat het goed met het dier, dan ook met het baasje.
Elk dier heeft een eigen gebruiksaanwijzing.
Let op kleine veranderingen in gedrag, die zeggen vaak veel.

# parenting | kinderopvang, gastouder*, mama*, papa*, moeder
Hoe gaat dat bij [jou|u|jullie] thuis?
Alles wat het gezinsleven makkelijker maakt, is welkom.
Met kinderen is geen dag hetzelfde.
Elk kind is anders, dus kijk vooral wat werkt.

# realEstate | *makelaar*, vastgoed*
Wat is [jouw|uw|jullie] ervaring hiermee?
Goed advies geeft rust bij grote beslissingen.
Achter elke voordeur zit een verhaal.
Lees alle stukken goed door en vraag door bij twijfel.

# marketing | *marketing*, marketeer, webdesign*, tekstschrij*, seo
Hoe [pak jij|pakt u|pakken jullie] dit aan?
Goed werk verdient het om gezien te worden.
Wat er simpel uitziet, kost vaak het meeste denkwerk.
Bedenk eerst voor wie het is, dan volgt de rest.

# books | bibliothe*, uitgever*, schrijver, auteur, booktok
Wat is [jouw|uw|jullie] ervaring hiermee?
Voor een goed boek is altijd plek.
Geen twee lezers zijn hetzelfde.
Een paar bladzijden lezen zegt meer dan de achterflap.`);
