import { parseTradeProfiles } from '../../parseTradeProfiles';

// The first matching line applies, so a specific trade precedes a general one.
export const tradeProfiles = parseTradeProfiles(`
fotógrafo de bodas, fotógrafa de bodas, fotografía de bodas: fotografia fotografiadebodas bodas fotografos fotosdeboda mundofotografico
analógica: fotografia fotografiaanalogica analogica fotografos fotos mundofotografico
videógraf*, audiovisual*: videografos audiovisual produccionaudiovisual videografia filmmaker
fotógraf*, fotos: fotografia fotografos fotos mundofotografico detrasdelacamara fotografiaprofesional
copywrit*: copywriting marketing redaccion copywriter marketingdigital estrategiadigital
community manager, redes sociales, ugc: redessociales marketingdigital communitymanager marketing creaciondecontenido estrategiadigital
marketing, publicidad: marketing marketingdigital publicidad negocios comunicacion estrategiadigital
peluquería canina, estética canina: peluqueriacanina perros mascotas esteticacanina grooming animales
veterinari*: veterinaria animales saludanimal veterinarios medicinaveterinaria mundoanimal
protectora, refugio de perros, de animales, rescate animal: animales bienestaranimal rescateanimal proteccionanimal ayudaanimal mundoanimal
adiestra*, educación canina: perros educacioncanina adiestramientocanino mascotas mundoperruno animales
canin*, perr*: perros mascotas mundoperruno perritos animales mundoanimal
cafetería con: cafeteria cafe cafeterias barista cafecito
felin*, gato*: gatos mascotas michis felinos mundogatuno animales
ecuestre, hípica, caballo*: caballos equitacion hipica mundoecuestre ecuestre
acuario*, acuarismo: acuarios acuariofilia peces acuarismo acuario mundoacuatico
uñas, manicur*, nail*: uñas manicura manicurista nails cuidadodeuñas belleza
pestaña*, lash*: pestañas belleza lashista estetica lashes cuidadopersonal
ceja*, microblading, micropigmentación: belleza cejas diseñodecejas estetica estudiodebelleza cuidadopersonal
maquilla*: maquillaje belleza makeup mundobelleza beauty cuidadopersonal
barber*: barberia barbero barbershop barberos barber barberlife
masaj*, spa: bienestar masajes autocuidado masoterapia cuidadocorporal
depila*: estetica depilacion cuidadodelapiel belleza cuidadopersonal mundobelleza
perfum*: perfumes perfumeria fragancias aromas perfume mundodelperfume
cosmétic*, cosmetólog*, skincare: cuidadodelapiel cosmetica belleza skincare piel cuidadopersonal
tatua*, tattoo*: tatuajes tattoo tinta estudiodetatuajes arteenlapiel tatuadores
pilates: pilates metodopilates movimiento comunidadpilates bienestar pilateslovers
yoga: yoga yogaenespañol comunidadyoga practicadeyoga bienestar yoguis
medita*, mindfulness: meditacion mindfulness atencionplena bienestar meditar consciencia
fisio*, kinesi*: fisioterapia salud rehabilitacion fisio fisioterapeutas cuidadodelasalud
nutri*, dietista: nutricion alimentacion nutricionista salud nutricionysalud cuidadodelasalud
psic*: psicologia saludmental terapia bienestaremocional psicoterapia
logoped*, fonoaudi*: logopedia lenguaje fonoaudiologia comunicacion terapiadelenguaje
dental, dentista, odonto*, ortodon*: odontologia dentista saludbucal saluddental clinicadental salud
podolog*: podologia salud cuidadodelospies saluddelpie podologos cuidadodelasalud
pediatr*: pediatria saludinfantil pediatra infancia salud cuidadodelasalud
óptica, optometr*: optica saludvisual optometria vision cuidadovisual salud
farmac*: farmacia salud farmaceuticos farmaciacomunitaria farmacias cuidadodelasalud
doula, matrona, partera, lactancia: maternidad saludmaterna acompañamiento madres perinatal
residencia de mayores, geriátric*, cuidados a domicilio: personasmayores cuidados adultosmayores cuidadodemayores terceraedad
funerari*: funeraria serviciosfunerarios acompañamiento duelo sectorfunerario
crossfit: crossfit entrenamiento fitness deporte comunidadcrossfit deportistas
calistenia: calistenia entrenamiento fitness deporte streetworkout deportistas
running, atletismo, trail, corredora popular, corredor popular: running correr runners deporte corredores deportistas
triatl*: triatlon deporte triatletas entrenamiento triatleta deportistas
boxeo: boxeo deporte entrenamiento deportesdecontacto boxeadores deportistas
karate, judo, taekwondo, marciales: artesmarciales deporte entrenamiento tatami deportesdecontacto deportistas
pádel: padel deporte mundopadel padeleros clubdepadel deportistas
tenis de mesa: tenisdemesa pingpong deporte entrenamiento deportistas vidadeportiva
de tenis: tenis deporte tenistas mundotenis entrenamiento deportistas
surf*: surf mar surfistas olas surfing deporte
buceo: buceo mar submarinismo buceadores mundosubmarino
fútbol: futbol deporte futbolistas equipo futboleros deportistas
baloncesto, básquet*: baloncesto basquet deporte basket equipo deportistas
natación: natacion deporte nadar nadadores piscina deportistas
escalada, rocódromo: escalada escaladores deporte escalar climbing deportistas
de pesca, pesca deportiva: pesca pescadeportiva pescadores pescar naturaleza airelibre
ballet, danza clásica: ballet danza danzaclasica bailarines baile movimiento
baile, danza, flamenco, tango, zumba: baile danza bailar bailarines mundodeladanza movimiento
bici*, ciclis*, cicloturismo: ciclismo bicicletas bici ciclistas enbici dosruedas
helad*: heladeria helados heladeros mundodelhelado postres negociolocal
chocolater*, bomboner*: chocolateria chocolate cacao chocolateros bomboneria mundodelchocolate
churrer*: churreria churros churreros gastronomia negociolocal gastronomialocal
panader*, masa madre: panaderia panaderos pan obrador oficiopanadero negociolocal
tarta*, pasteler*, reposter*, postre*, confiter*, galleta*, cookies, alfajor*: reposteria pasteleria dulces reposteros mundodulce pasteleros
pizz*: pizzeria pizza pizzas pizzeros gastronomia negociolocal
taquer*, taco, tacos: taqueria comidamexicana tacos taqueros gastronomia negociolocal
sushi, ramen: comidajaponesa cocinajaponesa gastronomia restaurantejapones comida negociolocal
marisquer*, cevicher*: mariscos gastronomia restaurante cocinademar pescadosymariscos negociolocal
catering, banquete*: catering gastronomia eventos serviciodecatering comida negociolocal
hamburgues*, food truck, empanada*, areper*, tamales, fonda: gastronomia comida cocina negociolocal gastronomialocal apoyalolocal
carnic*, charcuter*: carniceria carnes carniceros gastronomia comerciolocal negociolocal
pescader*: pescaderia pescado productosdelmar pescaderos comerciolocal compralocal
queser*, quesos: queseria quesos gastronomia queseros culturaquesera negociolocal
fruter*, verduler*: fruteria frutasyverduras comerciolocal verduleria alimentacion compralocal
té, teter*, infusiones: te infusiones teteria culturadelte mundodelte
tostador*, cafetal, cafetera: cafe culturacafetera cafeteros mundodelcafe amantesdelcafe
vino*, enolog*, viñedo*, bodega familiar: vino vinos culturadelvino mundodelvino bodegas enologia
cerve*: cerveza cerveceria culturacervecera cerveceros mundocervecero amantesdelacerveza
mezcal*: mezcal agave mezcaleria culturadelmezcal maguey
coctel*: cocteleria bar bartender cocteles bares mixologia
bar, pub, cantina, taberna, vermuter*, sidrer*, chiringuito: bar bares gastronomia negociolocal debares gastronomialocal
apicult*, miel: apicultura abejas apicultores colmenas miel campo
almazara, olivar: olivar aceitedeoliva almazara campo olivos productores
huerto: huerto huertoencasa horticultura cultivar plantas mundovegetal
granja, ganader*: campo ganaderia mundorural granja vidadecampo productores
huerta, agric*: campo agricultura mundorural agricultores vidadecampo productores
florist*, florer*, flores, floral: flores floristas artefloral diseñofloral floristeria mundofloral
paisajis*, jardiner*: jardineria jardines paisajismo plantas jardineros mundovegetal
bonsái*: bonsai bonsais plantas arboles artedelbonsai mundovegetal
cerámic*, ceramista, alfarer*: ceramica hechoamano ceramicaartesanal ceramistas artesania artesanos
crochet, ganchillo, amigurumi*: crochet hechoamano ganchillo tejido tejer artesania
lanas, tejido*: tejer lanas tejido hechoamano tejidoamano artesania
bordado*: bordado bordados bordar artetextil hiloyaguja bordadoamano
macramé: macrame hechoamano artetextil artesania nudos artesanos
velas: velas velasartesanales hechoamano artesania hogar artesanos
jabon*: jabones jabonesartesanales hechoamano jaboneria artesania artesanos
joy*, bisuter*: joyeria joyas accesorios complementos diseñodejoyas joyeros
marroquiner*, cuero: marroquineria cuero artesania hechoamano trabajoencuero artesanos
reloj*: relojeria relojes relojeros oficios reloj negociolocal
costur*, modista, sastr*, mercer*: costura coser hiloyaguja confeccion telas oficiotextil
zapat*, calzado, sneakers: calzado zapatos zapateria moda negociolocal apoyalolocal
ropa vintage, ropa de segunda mano: segundamano modacircular moda ropavintage ropa
tapicer*: tapiceria tapizado tapiceros muebles oficios negociolocal
antigüedades, muebles restaurados, restauración de muebles: muebles decoracion restauracion vintage mueblesantiguos
carpint*, ebanist*, madera: madera carpinteria carpinteros trabajoenmadera oficios negociolocal
herrer*, forja, soldad*: herreria metal herreros hierro oficios negociolocal
encuaderna*: encuadernacion hechoamano papel encuadernacionartesanal oficios negociolocal
papeler*: papeleria papel articulosdepapeleria papelerias negociolocal apoyalolocal
ilustrador*: ilustracion arte dibujo ilustradores artesvisuales creatividad
mural*, grafiti: arte arteurbano muralismo pintura artistas creatividad
librer*: libreria libros librerias lectura libreros lectores
bibliotec*: biblioteca libros bibliotecas lectura cultura lectores
escritor, escritora, novelista, poeta: escritores literatura escritura libros escribir lectores
juegos de mesa: juegosdemesa juegos jugones ocio boardgames
ajedrez: ajedrez ajedrecistas clubdeajedrez deporte chess deportistas
moto, motos: motos motociclismo moteros dosruedas motor mundomotor
autoescuela, de manejo: autoescuela seguridadvial conducir educacionvial autoescuelas conductores
mecánic*, automotriz: mecanica tallermecanico motor mecanicos mecanicaautomotriz mundomotor
taxi*, traslados: taxi transporte traslados taxistas movilidad
mudanza*, fletes: mudanzas transporte fletes logistica mudanza traslados
auto, autos, coche*, detailing: motor automovil vehiculos autos mundomotor
fontaner*: fontaneria fontaneros instalaciones reparaciones oficios negociolocal
plomer*, gasfiter*: plomeria plomeros instalaciones reparaciones oficios negociolocal
solares, energía solar, fotovoltaic*: energiasolar fotovoltaica energiasrenovables energia instaladores
electricis*, electricidad: electricidad electricistas instalacioneselectricas instalaciones oficios negociolocal
climatiza*, acondicionado, calefacción: climatizacion instalaciones mantenimiento serviciotecnico instaladores
cerrajer*: cerrajeria seguridad cerrajeros cerraduras oficios negociolocal
arquitect*: arquitectura diseño arquitectos estudiodearquitectura espacios
reforma*, remodela*, construc*, albañil*: reformas construccion obras remodelacion oficios negociolocal
lavander*, tintorer*: lavanderia tintoreria cuidadodelaropa ropa negociolocal apoyalolocal
limpieza: limpieza limpiezaprofesional higiene empresadelimpieza serviciodelimpieza
plagas: controldeplagas sanidadambiental fumigacion higiene plagas
móviles, celular*, informátic*, computador*: tecnologia serviciotecnico soportetecnico reparaciones electronica informatica
web, programador*, programación, software: tecnologia desarrolloweb programacion digital tech informatica
imprenta, serigraf*, rótulos: artesgraficas impresion diseño grafica imprenta
gráfico, gráfica: diseñografico diseño diseñadores creatividad comunicacionvisual
gestoría, contab*, contador*, fiscal: asesoria contabilidad pymes negocios asesoriafiscal
abogad*, legal, jurídic*, derecho: derecho abogados asesorialegal leyes abogacia justicia
seguros: seguros proteccion prevision agentedeseguros sectorasegurador aseguradoras
finan*, hipotec*: finanzas educacionfinanciera finanzaspersonales dinero economia
recursos humanos, rrhh: recursoshumanos trabajo talento rrhh mundolaboral
traduc*: traduccion idiomas traductores lenguas traducciones linguistica
coworking: coworking espaciodetrabajo comunidad emprendedores oficinas
de negocios, de ventas: negocios emprendimiento emprendedores pymes empresas
entrenador personal, entrenadora personal, fitness: entrenamiento fitness ejercicio deporte vidaactiva deportistas
coach*, mentor*: coaching desarrollopersonal crecimientopersonal coach acompañamiento
inglés: ingles idiomas aprenderingles english clasesdeingles
idioma*, de francés, de alemán, de español: idiomas aprenderidiomas educacion clasesdeidiomas aprendizaje aprender
guardería, escuela infantil, preescolar: educacioninfantil infancia educacion primerainfancia familias aprender
coro, coral: coro musica musicacoral canto coros amantesdelamusica
músic*, banda, rock, cantante, cantautor*, canto, guitarr*, piano, dj, mariachi, luthier: musica musicos vidamusical mundomusical cultura amantesdelamusica
teatro, actor, actriz: teatro artesescenicas cultura actuacion escena
oposiciones: oposiciones opositores estudiar academia educacion aprender
matemáticas, particulares, colegio, secundaria, primaria: educacion aprendizaje estudiantes enseñanza comunidadeducativa aprender
boda*, wedding, novia*: bodas novias wedding sectornupcial mundobodas
eventos, fiestas, globo*: eventos organizaciondeeventos sectoreventos eventossociales negociolocal apoyalolocal
casa rural, turismo rural, cabaña*: turismorural alojamientorural turismo naturaleza alojamiento viajar
camping: camping campistas turismo airelibre acampada viajar
hotel, hostal, albergue, huéspedes: alojamiento turismo viajes hospedaje viajeros viajar
furgoneta, camper: vanlife camper viajes vidacamper viajeros
senderis*, montaña: montaña senderismo naturaleza montañismo airelibre
podcast*: podcast podcastenespañol podcasting audio podcasters
radio: radio comunicacion emisora radiolocal medios
gaming, gamer, videojuego*, stream*: videojuegos gaming gamers comunidadgamer juegos
ferreter*: ferreteria herramientas comerciolocal bricolaje ferreteros compralocal
asociación, ong, comedor comunitario, voluntari*: comunidad voluntariado solidaridad participacion accionsocial
granel, jugueter*, abarrotes, herbolario, tienda de barrio, tienda de regalos: comerciolocal tienda compralocal pequeñocomercio negociolocal apoyalolocal
`);
