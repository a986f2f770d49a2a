import { parseTradeProfiles } from '../../parseTradeProfiles';

// The first matching line applies, so a specific trade precedes a general one.
export const tradeProfiles = parseTradeProfiles(`
teclados mecánicos, teclado mecánico: teclados tecladomecanico setup tecnologia: quien ame los teclados
máquinas de escribir, vinilos, discos, coleccionis*, numismática: coleccionismo vintage retro coleccionistas: quien ame las cosas con historia
rizos, rizado: rizos pelorizado metodocurly cuidadocapilar: quien tenga rizos
lengua de signos, lengua de señas, sordera: comunidadsorda accesibilidad inclusion comunicacion
fotógrafo de bodas, fotógrafa de bodas, fotografía de bodas: fotografia fotografiadebodas bodas fotografos fotosdeboda: quien esté por casarse
fotografía familiar, fotografía infantil, newborn: fotografiafamiliar sesiondefotos fotosenfamilia fotografia recuerdos: quien quiera fotos en familia
analógica: fotografia fotografiaanalogica analogica fotografos fotos: quien ame la foto analógica
videógraf*, audiovisual*: videografos audiovisual produccionaudiovisual videografia filmmaker: quien ame el mundo audiovisual
fotógraf*, fotos: fotografia fotografos fotos detrasdelacamara
copywrit*: copywriting marketing redaccion copywriter marketingdigital estrategiadigital: quien tenga un negocio
community manager, redes sociales, ugc: redessociales marketingdigital communitymanager marketing creaciondecontenido estrategiadigital: quien lleve redes sociales
marketing, publicidad: marketing marketingdigital publicidad negocios comunicacion estrategiadigital
peluquería canina, estética canina: peluqueriacanina perros mascotas esteticacanina grooming animales: quien tenga perro
veterinari*: veterinaria animales saludanimal veterinarios medicinaveterinaria: quien viva con animales
protectora, refugio de perros, de animales, rescate animal: animales bienestaranimal rescateanimal proteccionanimal ayudaanimal: quien ame a los animales
adiestra*, educación canina: perros educacioncanina adiestramientocanino mascotas mundoperruno animales: quien tenga perro
canin*, perro*, perrit*: perros mascotas perritos amorperruno doglover: quien adore a los perros
cafetería con: cafeteria cafe cafeterias barista cafecito
felin*, gato*: gatos mascotas michis felinos mundogatuno animales: quien adore a los gatos
ecuestre, hípica, herrador, caballo*: caballos equitacion hipica ecuestre: quien ame los caballos
acuari*, ajolote*, peces: acuarios acuariofilia peces acuarismo acuario pecera: quien tenga acuario
uñas, manicur*, nail*: uñas manicura manicurista nails cuidadodeuñas belleza: quien adore hacerse las uñas
pestaña*, lash*: pestañas belleza lashista estetica lashes
ceja*, microblading, micropigmentación: belleza cejas diseñodecejas estetica estudiodebelleza
maquilla*: maquillaje belleza makeup beauty: quien ame el maquillaje
barber*: barberia barbero barbershop barberos barber barberlife: quien no perdona un buen corte
masaj*, spa: bienestar masajes autocuidado masoterapia cuidadocorporal: quien necesite un respiro
depila*: estetica depilacion cuidadodelapiel belleza
perfum*: perfumes perfumeria fragancias aromas perfume: quien ame los perfumes
cosmétic*, cosmetólog*, skincare: cuidadodelapiel cosmetica belleza skincare piel: quien se cuide la piel
tatua*, tattoo*: tatuajes tattoo tinta estudiodetatuajes arteenlapiel tatuadores: quien ame los tatuajes
pilates: pilates metodopilates movimiento comunidadpilates bienestar pilateslovers: quien haga pilates
yoga: yoga yogaenespañol comunidadyoga practicadeyoga bienestar yoguis
medita*, mindfulness: meditacion mindfulness atencionplena bienestar meditar consciencia: quien necesite una pausa
fisio*, kinesi*: fisioterapia salud rehabilitacion fisio fisioterapeutas
nutri*, dietista: nutricion alimentacion nutricionista salud nutricionysalud
psic*: psicologia saludmental terapia bienestaremocional psicoterapia
logoped*, fonoaudi*: logopedia lenguaje fonoaudiologia comunicacion terapiadelenguaje
dental, dentista, odonto*, ortodon*: odontologia dentista saludbucal saluddental clinicadental salud
podolog*: podologia salud cuidadodelospies saluddelpie podologos
pediatr*: pediatria saludinfantil pediatra infancia salud
óptica, optometr*: optica saludvisual optometria vision cuidadovisual salud
farmac*: farmacia salud farmaceuticos farmaciacomunitaria farmacias
doula, matrona, partera, lactancia: maternidad saludmaterna acompañamiento madres perinatal
residencia de mayores, geriátric*, cuidados a domicilio: personasmayores cuidados adultosmayores cuidadodemayores terceraedad
funerari*: funeraria serviciosfunerarios acompañamiento duelo
crossfit: crossfit entrenamiento fitness deporte comunidadcrossfit: alguien del box
calistenia: calistenia entrenamiento fitness deporte streetworkout
running, atletismo, trail, corredora popular, corredor popular: running correr runners deporte corredores: quien salga a correr
triatl*: triatlon deporte triatletas entrenamiento triatleta: quien haga triatlón
boxeo: boxeo deporte entrenamiento deportesdecontacto boxeadores: quien ame el boxeo
karate, judo, taekwondo, marciales: artesmarciales deporte entrenamiento tatami deportesdecontacto: alguien del tatami
pádel: padel deporte mundopadel padeleros: quien juegue al pádel
tenis de mesa: tenisdemesa pingpong deporte entrenamiento
tenis$, de tenis: tenis deporte tenistas entrenamiento: quien juegue al tenis
surf, surfista: surf mar surfistas olas surfing deporte: quien viva pendiente de las olas
buceo: buceo mar submarinismo buceadores mundosubmarino: quien ame el mar
fútbol: futbol deporte futbolistas equipo futboleros: quien viva el fútbol
baloncesto, básquet*: baloncesto basquet deporte basket equipo: quien viva el baloncesto
natación: natacion deporte nadar nadadores piscina: quien ame nadar
escalada, rocódromo: escalada escaladores deporte escalar climbing: quien ame escalar
pesca, pescador*: pesca pescadeportiva pescadores pescar naturaleza airelibre: quien ame la pesca
ballet, danza clásica: ballet danza danzaclasica bailarines baile movimiento: quien ame la danza
baile, danza, flamenco, tango, zumba: baile danza bailar bailarines movimiento: quien ame bailar
bici*, ciclis*, cicloturismo, mtb: ciclismo bicicletas bici ciclistas enbici dosruedas: quien no se baja de la bici
helad*: heladeria helados heladeros gelato postres: quien muere por un helado
chocolater*, bomboner*: chocolateria chocolate cacao chocolateros bomboneria bombones: quien muere por el chocolate
churrer*: churreria churros churreros gastronomia: quien muere por unos churros
panader*, masa madre: panaderia panaderos pan obrador pancasero: quien muere por un buen pan
tarta*, pasteler*, reposter*, postre*, confiter*, galleta*, cookies, alfajor*: reposteria pasteleria dulces reposteros postres pasteleros: quien nunca perdona el postre
pizz*: pizzeria pizza pizzas pizzeros gastronomia: quien muere por una pizza
taquer*, taco, tacos: taqueria comidamexicana tacos taqueros gastronomia: quien muere por unos tacos
sushi, ramen: comidajaponesa cocinajaponesa gastronomia restaurantejapones comida: quien ame la comida japonesa
marisquer*, cevicher*: mariscos gastronomia restaurante cocinademar pescadosymariscos: alguien de buen comer
catering, banquete*: catering gastronomia eventos serviciodecatering comida
hamburgues*, food truck, empanada*, areper*, tamales, fonda: gastronomia comida cocina: alguien de buen comer
carnic*, charcuter*: carniceria carnes carniceros gastronomia comerciolocal: quien ame la buena carne
pescader*: pescaderia pescado productosdelmar pescaderos comerciolocal compralocal: quien ame el buen pescado
queser*, quesos: queseria quesos quesoartesanal queseros: quien muere por el queso
fruter*, verduler*: fruteria frutasyverduras comerciolocal verduleria alimentacion compralocal: quien ame cocinar
té, teter*, infusiones: te infusiones teteria culturadelte horadelte: quien ame el té
tostador*, cafetal, cafetera: cafe culturacafetera cafeteros mundodelcafe amantesdelcafe: quien no vive sin café
vino*, enolog*, viñedo*, bodega familiar: vino vinos culturadelvino mundodelvino bodegas enologia: quien disfrute un buen vino
cerve*: cerveza cerveceria culturacervecera cerveceros mundocervecero amantesdelacerveza: quien ame la buena cerveza
mezcal*: mezcal agave mezcaleria culturadelmezcal maguey: quien ame el mezcal
coctel*: cocteleria bar bartender cocteles bares mixologia: quien disfrute un buen cóctel
bar, pub, cantina, taberna, vermuter*, sidrer*, chiringuito: bar bares gastronomia debares: quien nunca dice que no a un plan
apicult*, miel: apicultura abejas apicultores colmenas miel campo: quien ame la miel y las abejas
almazara, olivar: olivar aceitedeoliva almazara campo olivos: quien aprecie un buen aceite
huerto: huerto huertoencasa horticultura cultivar plantas naturaleza: quien tenga huerto
granja, ganader*, alpacas, ovejas, gallinas: campo animalesdegranja mundorural granja vidadecampo: quien ame el campo
huerta, agric*, fruticult*, frutales: campo agricultura mundorural agricultores vidadecampo: quien ame el campo
florist*, florer*, flores, floral: flores floristas artefloral diseñofloral floristeria ramos: quien adore las flores
paisajis*, jardiner*: jardineria jardines paisajismo plantas jardineros naturaleza: quien tenga jardín
bonsái*: bonsai bonsais plantas arboles naturaleza: quien ame los bonsáis
cerámic*, ceramista, alfarer*: ceramica hechoamano ceramicaartesanal ceramistas artesania artesanos: quien ame la cerámica
crochet, ganchillo, amigurumi*: crochet hechoamano ganchillo tejido tejer artesania: quien ame el crochet
lanas, tejido*, tejedor*: tejer lanas tejido hechoamano tejidoamano artesania: quien ame el tejido
bordado*: bordado bordados bordar artetextil hiloyaguja bordadoamano: quien ame el bordado
macramé: macrame hechoamano artetextil artesania nudos artesanos: quien valore lo hecho a mano
velas: velas velasartesanales hechoamano artesania hogar artesanos: quien adore las velas
jabon*: jabones jabonesartesanales hechoamano jaboneria artesania artesanos: quien valore lo hecho a mano
joya*, joyer*, bisuter*, orfebr*: joyeria joyas accesorios complementos diseñodejoyas joyeros: quien adore las joyas
marroquiner*, cuero: marroquineria cuero artesania hechoamano trabajoencuero artesanos: quien valore lo hecho a mano
reloj*: relojeria relojes relojeros oficios reloj: quien ame los relojes
costur*, modista, sastr*, mercer*: costura coser hiloyaguja confeccion telas: quien ame la costura
zapat*, calzado, sneakers: calzado zapatos zapateria moda
ropa vintage, ropa de segunda mano: segundamano modacircular moda ropavintage ropa: quien ame la moda vintage
tapicer*: tapiceria tapizado tapiceros muebles oficios
antigüedades, muebles restaurados, restauración de muebles: muebles decoracion restauracion vintage mueblesantiguos: quien ame las cosas con historia
carpint*, ebanist*, madera: madera carpinteria carpinteros trabajoenmadera oficios: quien ame la madera
herrer*, forja, soldad*: herreria forja herreros hierro oficios: quien valore un buen oficio
encuaderna*: encuadernacion hechoamano papel encuadernacionartesanal oficios: quien ame los libros
papeler*: papeleria materialescolar articulosdepapeleria papelerias: quien adore la papelería
ilustrador*: ilustracion arte dibujo ilustradores artesvisuales creatividad: quien ame la ilustración
mural*, grafiti: arte arteurbano muralismo pintura artistas creatividad: quien ame el arte urbano
librer*: libreria libros librerias lectura libreros lectores: quien no para de leer
bibliotec*: biblioteca libros bibliotecas lectura cultura lectores: quien no para de leer
escritor, escritora, novelista, poeta: escritores literatura escritura libros escribir lectores: quien no para de leer
juegos de mesa: juegosdemesa juegos jugones ocio boardgames: quien nunca rechaza una partida
ajedrez: ajedrez ajedrecistas deporte chess: quien juegue al ajedrez
moto, motos: motos motociclismo moteros dosruedas motor mundomotor: quien ame las motos
autoescuela, de manejo: autoescuela seguridadvial conducir educacionvial autoescuelas conductores: quien esté aprendiendo a conducir
mecánica, mecánico, automotriz: mecanica tallermecanico motor mecanicos mecanicaautomotriz mundomotor: quien se pase el día al volante
taxi*, traslados: taxi transporte traslados taxistas movilidad
mudanza*, fletes: mudanzas transporte fletes logistica mudanza traslados: quien esté por mudarse
auto, autos, coche*, detailing: motor automovil vehiculos autos mundomotor: quien ame el motor
fontaner*: fontaneria fontaneros instalaciones reparaciones oficios
plomer*, gasfiter*: plomeria plomeros instalaciones reparaciones oficios
solares, energía solar, fotovoltaic*: energiasolar fotovoltaica energiasrenovables energia instaladores
electricis*, electricidad: electricidad electricistas instalacioneselectricas instalaciones oficios
climatiza*, acondicionado, calefacción: climatizacion instalaciones mantenimiento serviciotecnico instaladores
afilad*: afilado cuchillos afilador oficios
piñat*: piñatas hechoamano fiestas manualidades: quien tenga algo que celebrar
detección de metales, detectoris*: detectordemetales detectoristas hallazgos metaldetecting: quien sueñe con hallar un tesoro
cerrajer*: cerrajeria seguridad cerrajeros cerraduras oficios
arquitect*: arquitectura diseño arquitectos espacios: quien ame la arquitectura
reforma*, remodela*, construc*, albañil*: reformas construccion obras remodelacion oficios: quien quiera renovar su casa
lavander*, tintorer*: lavanderia tintoreria cuidadodelaropa ropa
limpieza: limpieza limpiezaprofesional higiene serviciodelimpieza
plagas: controldeplagas sanidadambiental fumigacion higiene plagas
móviles, celular*, informátic*, computador*: tecnologia serviciotecnico soportetecnico reparaciones electronica informatica
web, programador*, programación, software: tecnologia desarrolloweb programacion digital tech informatica: quien ame la tecnología
imprenta, serigraf*, rótulos: artesgraficas impresion diseño grafica imprenta
gráfico, gráfica: diseñografico diseño diseñadores creatividad comunicacionvisual: quien ame el diseño
gestoría, contab*, contador*, fiscal: asesoria contabilidad pymes negocios asesoriafiscal: quien tenga un negocio
abogad*, legal, jurídic*, derecho: derecho abogados asesorialegal leyes abogacia justicia
seguros: seguros proteccion prevision agentedeseguros aseguradoras
finan*, ahorr*, hipotec*: finanzas educacionfinanciera finanzaspersonales dinero economia
recursos humanos, rrhh: recursoshumanos trabajo talento rrhh mundolaboral
traduc*: traduccion idiomas traductores lenguas traducciones linguistica
coworking: coworking espaciodetrabajo emprendedores oficinas
de negocios, de ventas: negocios emprendimiento emprendedores pymes empresas: quien tenga un negocio
entrenador personal, entrenadora personal, fitness: entrenamiento fitness ejercicio deporte vidaactiva
coach*, mentor*: coaching desarrollopersonal crecimientopersonal coach acompañamiento
inglés: ingles idiomas aprenderingles english clasesdeingles: quien esté aprendiendo inglés
idioma*, de francés, de alemán, de español: idiomas aprenderidiomas educacion clasesdeidiomas aprendizaje aprender: quien esté aprendiendo idiomas
guardería, escuela infantil, preescolar: educacioninfantil infancia educacion primerainfancia familias aprender: quien tenga hijos pequeños
luthier*, luther*: luthier lutheria instrumentos hechoamano musica: quien ame los instrumentos
coro, coral: coro musica musicacoral canto coros amantesdelamusica: quien ame cantar
músic*, banda, rock, cantante, cantautor*, canto, guitarr*, piano, dj, mariachi: musica musicos cultura amantesdelamusica: quien no vive sin música
teatro, actor, actriz: teatro artesescenicas cultura actuacion escena: quien ame el teatro
oposiciones: oposiciones opositores estudiar academia educacion aprender: quien esté opositando
matemáticas, particulares, colegio, secundaria, primaria: educacion aprendizaje estudiantes enseñanza comunidadeducativa aprender
boda*, wedding, novia*: bodas novias wedding casamiento novios: quien esté por casarse
eventos, fiestas, globo*: eventos organizaciondeeventos celebraciones eventossociales: quien tenga algo que celebrar
casa rural, turismo rural, cabaña*: turismorural alojamientorural turismo naturaleza alojamiento viajar: quien necesite una escapada
camping: camping campistas turismo airelibre acampada viajar: quien ame acampar
hotel, hostal, albergue, huéspedes: alojamiento turismo viajes hospedaje viajeros viajar: quien necesite una escapada
furgoneta, camper: vanlife camper viajes vidacamper viajeros: quien sueñe con la vida en ruta
senderis*, montaña: montaña senderismo naturaleza montañismo airelibre: quien ame la montaña
podcast*: podcast podcastenespañol podcasting audio podcasters
radio: radio comunicacion emisora radiolocal medios
gaming, gamer, videojuego*, stream*: videojuegos gaming gamers comunidadgamer juegos: quien nunca rechaza una partida
ferreter*: ferreteria herramientas comerciolocal bricolaje ferreteros compralocal: quien lo arregla todo en casa
asociación, ong, comedor comunitario, voluntari*: voluntariado solidaridad participacion accionsocial
granel, jugueter*, abarrotes, herbolario, tienda de barrio, tienda de regalos: comerciolocal tienda compralocal pequeñocomercio
astronom*, astrofoto*, astroturis*, telescopio*: astronomia cielo estrellas universo cielonocturno: quien ame mirar las estrellas
setas, hongos, micolog*: setas hongos micologia naturaleza fungi: quien ame los hongos
ferment*, kombucha, kéfir: fermentados fermentacion probioticos hechoencasa: quien ame los fermentados
aves, pájaros, ornitolog*, cetrería: aves naturaleza pajaros fauna: quien ame las aves
hormigas, insectos, mariposas: insectos entomologia naturaleza biodiversidad: quien ame los bichos
reptiles, tortugas, exóticos: animales animalesexoticos fauna naturaleza: quien ame a los animales
genealog*: genealogia historiafamiliar arbolgenealogico antepasados: quien quiera conocer sus raíces
^historia, de historia, arqueolog*, museo: historia cultura patrimonio curiosidades: quien ame la historia
ciencia*, divulga*: ciencia divulgacion curiosidades aprender: alguien curioso
cine, series, películas: cine peliculas series cinefilos: quien ame el cine y las series
anime, manga, cómic*, cosplay: culturapop geek friki fandom: alguien bien friki
miniaturas, maquetas, modelismo: miniaturas modelismo maquetas hobby: quien ame las miniaturas
lettering, caligrafía: lettering caligrafia letrasbonitas hechoamano: quien ame las letras bonitas
humor, comedia, stand up: humor comedia risas chistes: quien necesite reírse hoy
^magia, mago, circo, títeres, titiritero: espectaculo artesescenicas cultura enescena: quien disfrute un buen show
tarot: tarot espiritualidad arcanos tarotista: quien ame el tarot
skate*, patinaje: patinar sobreruedas deporte patinadores: quien ame patinar
esgrima, voleibol, rugby, hockey, golf, con arco, remo: deporte entrenamiento deportistas vidaactiva: quien ame el deporte
velero, náutica, kayak: navegar nautica mar aventura: quien ame navegar
camioner*: camiones camioneros transporte enruta: quien viva en la carretera
dron, drones: drones dron vistaaerea tecnologia
productividad, universitari*, estudiante: productividad organizacion habitos motivacion
`);
