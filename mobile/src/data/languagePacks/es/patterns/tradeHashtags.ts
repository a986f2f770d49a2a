import { parseTradeHashtags } from '../../parseTradeHashtags';

// The first matching line applies, so a specific trade precedes a general one.
export const tradeHashtags = parseTradeHashtags(`
protectora, refugio de, rescate animal: animales bienestaranimal rescateanimal adopcion mascotas
canin*, perr*, adiestra*: perros mascotas cuidadocanino mundoperruno perritos
felin*, gato*: gatos mascotas michis cuidadofelino mundogatuno
uñas, manicur*, nail*: manicura uñas manicurista nails cuidadodeuñas
pestaña*, lash*, ceja*, microblading: belleza cejasypestañas mirada estetica estudiodebeleza
barber*: barbero barberia barbershop barberos estilomasculino
masaj*, spa: bienestar masajes autocuidado relajacion masoterapia
depila*: estetica depilacion cuidadodelapiel belleza autocuidado
tatua*, tattoo*: tattoo tatuajes tinta estudiodetatuajes arteenlapiel
pilates: movimiento pilates metodopilates clasesdepilates bienestar
fisio*, kinesi*: salud fisioterapia rehabilitacion fisio movimiento
nutri*, dietista: alimentacion nutricion nutricionista salud habitossaludables
psic*: saludmental psicologia terapia bienestaremocional emociones
logoped*, fonoaudi*: lenguaje logopedia fonoaudiologia comunicacion terapiadelenguaje
dental, dentista, odonto*, ortodon*: odontologia dentista saludbucal saluddental cuidadodental
podolog*: podologia pies salud cuidadodelospies saluddelpie
óptica, optometr*: saludvisual optica optometria vision cuidatuvista
farmac*: salud farmacia consejofarmaceutico farmaceuticos bienestar
doula, matrona, partera, lactancia: maternidad saludmaterna acompañamiento madres perinatal
crossfit, calistenia: entrenamiento fitness deporte fuerza ejercicio
running, atletismo, trail: correr running runners deporte corredores
boxeo, karate, judo, taekwondo, marciales: deporte entrenamiento deportesdecontacto disciplina combate
pádel, tenis: deporte deportesderaqueta entrenamiento vidaactiva deportistas
surf*, buceo: mar oceano deportesacuaticos costa deporte
fútbol, baloncesto, natación, escalada, deport*: deporte entrenamiento deportistas vidaactiva actividadfisica
baile, danza, ballet, flamenco, tango: danza baile bailar clasesdebaile bailarines
bici*, ciclis*: ciclismo bicicletas bici ciclistas enbici
helad*: helados heladeria helado postres heladeros
tarta*, torta*, pastel*, postre*, chocolat*, dulce*: reposteria dulces postres antojo momentodulce
pizz*: pizza pizzeria pizzas pizzalovers gastronomia
taquer*, taco*: comidamexicana tacos taqueria antojitos gastronomia
catering, banquete*: gastronomia catering eventos serviciodecatering comida
hamburgues*, sushi, food truck, comida*, empanada*: gastronomia comida dondecomer foodies antojo
carnic*, charcuter*: carnes carniceria carniceros gastronomia comerciolocal
pescad*: pescado pescaderia productosdelmar gastronomia comerciolocal
ques*: quesos queseria gastronomia amantesdelqueso culturaquesera
fruter*, verduler*: frutasyverduras comerciolocal productofresco alimentacion detemporada
vino*, enolog*, viñedo*: vino vinos culturadelvino mundodelvino winelovers
cerve*: cerveza cerveceria culturacervecera cerveceros birra
bar, pub, coctel*, cantina: bares bar debares barra gastronomia
apicult*, miel: apicultura abejas miel colmenas apicultores
huert*, agric*, granja, finca, ganader*: campo agricultura mundorural productolocal vidadecampo
flor*: flores floristas artefloral diseñofloral amantesdelasflores
vela*: velas velasartesanales hechoamano hogar decoracion
jabon*: jabones jabonesartesanales hechoamano jaboneria cuidadodelapiel
joy*, bisuter*: joyas joyeria accesorios complementos estilo
costur*, modista, sastr*, mercer*: costura coser hiloyaguja confeccion telas
zapat*, calzado: calzado zapatos zapateria moda estilo
tapicer*: tapiceria tapizado tapiceros telas oficios
carpint*, ebanist*, madera: madera carpinteria carpinteros trabajoenmadera ebanisteria
papeler*, encuaderna*: papeleria papel articulosdepapeleria escritorio papeleriabonita
moto, motos: motos motociclismo moteros dosruedas motor
autoescuela, de manejo: seguridadvial autoescuela conducir educacionvial aprenderaconducir
mecánic*, automotriz: mecanica tallermecanico motor mantenimiento mecanicaautomotriz
auto, autos, coche*, detailing: motor automovil vehiculos autos mundomotor
fontaner*, plomer*, gasfiter*: instalaciones mantenimiento reparaciones plomeria fontaneria
electric*, solar*: electricidad energia instalaciones instalacioneselectricas electricistas
climatiza*, acondicionado, calefacción: climatizacion instalaciones mantenimiento serviciotecnico confort
cerrajer*: seguridad cerrajeria cerrajeros cerraduras llaves
arquitect*: arquitectura diseño arquitectos proyectos espacios
reforma*, remodela*, construc*, albañil*: construccion reformas obras remodelacion hogar
limpieza, lavander*, tintorer*: limpieza limpiezaprofesional higiene hogar serviciodelimpieza
móviles, celular*, informátic*: tecnologia serviciotecnico soportetecnico dispositivos tech
web, programa*, software: tecnologia desarrolloweb programacion digital tech
diseño gráfico, gráfic*, imprenta, serigraf*: diseño diseñografico artesgraficas creatividad grafica
gestor*, contab*, contador*, fiscal: asesoria impuestos contabilidad pymes negocios
abogad*, legal, jurídic*, derecho: derecho abogados asesorialegal leyes abogacia
seguro*: seguros proteccion prevision asesordeseguros polizas
finan*, hipotec*: finanzas educacionfinanciera finanzaspersonales dinero economia
recursos humanos, rrhh: recursoshumanos trabajo talento rrhh mundolaboral
coach*, mentor*: coaching desarrollopersonal crecimientopersonal aprendizaje habitos
inglés: idiomas aprenderingles ingles english clasesdeingles
idioma*, francés, alemán: idiomas aprenderidiomas educacion clasesdeidiomas aprendizaje
guardería, escuela infantil, preescolar: educacioninfantil infancia educacion primerainfancia familias
músic*, banda, rock, canta*, canto, guitarr*, piano, dj: musica musicos vidamusical mundomusical amantesdelamusica
teatro, actor, actriz: teatro artesescenicas cultura actuacion escena
academia, profe*, particulares, oposiciones: educacion aprendizaje estudiantes clases estudiar
boda*, wedding, novia*: bodas novios wedding organizaciondebodas mundobodas
evento*, fiesta*, globo*: eventos organizaciondeeventos celebraciones fiestas eventossociales
hotel, hostal, rural, cabaña*, camping: alojamiento turismo viajes escapadas viajeros
senderis*, montaña: naturaleza senderismo montaña rutas airelibre
podcast*: podcast podcastenespañol podcasting audio podcasters
gaming, gamer, videojuego*, stream*: videojuegos gaming gamers comunidadgamer juegos
tienda, comercio, ferreter*, jugueter*: comerciolocal tienda compralocal pequeñocomercio negociolocal
`);
