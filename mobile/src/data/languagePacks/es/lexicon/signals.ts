import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const NOUN_PHRASE = '([a-zà-ÿ]+(?: [a-zà-ÿ]+){0,3}?)';
const PHRASE_END =
  '(?=$|[,.!:]| (?:es|son|este|esta|el|los|en|a|para|por|con|desde|hasta|hoy|mañana|ya|solo|y|que|disponibles?|lunes|martes|miércoles|jueves|viernes|sábado|domingo)(?![a-zà-ÿ])| [-–$€\\d])';

export const signals: Signals = {
  intents: {
    somber: splitList(`
      falleci*, fallece, murió, murieron, ha muerto, muerte de, su muerte, se perdió nuestr*, se perdió mi, se ha perdido, se escapó nuestr*, perro perdido, perrita perdida, gato perdido, gata perdida, desaparecid*, funeral, velorio, entierro, luto, duelo, descanse en paz, descansa en paz, qepd, dep, en memoria de, pésame, condolencias,
      tragedia, trágic*, cáncer, quimio*, me diagnosticaron, le diagnosticaron, hospital, hospitaliz*, ingresad*, cirugía, me operan, suicidio, depresión, víctimas, damnificad*, afectados por, afectadas por,
      terremoto, sismo, incendio*, huracán, inundaciones, la dana, la guerra, accidente, emergencia familiar, nos dejó$, nos dejó nuestr*, nos dejó mi, nos ha dejado, se nos fue, se fue mi, cruzó el arcoíris,
      perdimos a, perdí a, despedimos a, vamos a extrañar, voy a extrañar, extrañaremos, echaremos de menos, con mucha tristeza, con mucho dolor, con profund*, triste noticia,
      cierre definitivo, cerramos definitivamente, cerramos para siempre, cierra definitivamente, cerrar definitivamente, cierra sus puertas, cerramos nuestras puertas, decidido cerrar, decidimos cerrar, decidí cerrar, años cerramos, años cierro, nuestro último día, bajamos la persiana, cese de actividad,
      nos robaron, nos han robado, entraron a robar, entrado a robar, asaltaron, vandal*, violencia`),
    apology: splitList(`
      lo siento, lo sentimos, sentimos las, sentimos mucho, siento mucho, perdón, perdonad, perdonen, perdona, disculp*, lamento, lamentamos, lamentablemente, desafortunadamente, por desgracia,
      cancelad*, se cancela*, cancelamos, que cancelar, suspend*, aplaz*, pospon*, pospuest*, posterg*, retras*, demora*, atrasad*, error nuestro, nuestro error, mi error, nos equivocamos, me equivoqué,
      estoy enferm*, por enfermedad, gripe, gripa, fiebre, covid, sin luz, corte de luz, se fue la luz, apagón, avería, fuera de servicio, está caída, web no funciona, problemas técnicos`),
    notice: splitList(`
      cerrado, cerrada, cerrados, cerramos, cerraremos, cerrará, cierro, no abrimos, no abriremos, abrimos más tarde, mañana abrimos a las, hoy abrimos a las, en vez de a las, en lugar de a las, no abro, nuevo horario, nuevos horarios, horario de, horario especial, ^horario, cambio de horario, cambio de fecha, cambio de dirección, cambiamos de,
      subida de precio*, aumento de precio*, ajuste de precio*, subir los precios, subir precios, subimos los precios, subimos precios, subo precios, subo los precios, subo mis, precios suben, suben los precios, subirán, sube a 1, sube de precio, nuevos precios, nuevas tarifas, pasa a costar, pasa de 1, ajustar los precios, actualizamos precios,
      ^por favor, política de, anticipo, nos mudamos, me mudo, nos trasladamos, nueva dirección, reprogram*, ^agotad*, está agotad*, están agotad*, entradas agotadas, todo agotado, se agotó, se agotaron, sin stock, agenda llena, agenda completa, agenda cerrada, ya no hacemos, ya no aceptamos, no aceptamos, dejamos de,
      solo efectivo, solo tarjeta, por vacaciones, voy de vacaciones, vamos de vacaciones, de vacaciones del, de vacaciones hasta, por maternidad, por obras, no hay clase*, ^no hay, ^hoy no hay, ^mañana no, no habrá, no tendremos, no atend*, estafa*, cuenta falsa, perfil falso, hacke*, último día para, fecha límite`),
    setback: splitList(`
      día difícil, semana difícil, mes difícil, año difícil, día duro, semana dura, mes duro, año duro, muy duro, muy dura, mal día, mala semana, mal mes, mala reseña, mala racha, reseña negativa, una estrella, 1 estrella, mes flojo, muy flojo,
      burnout, estoy agotad*, cansad*, agobi*, mi ansiedad, tengo ansiedad, con ansiedad, ataque de ansiedad, triste, decepci*, frustr*, enfadad*, enojad*, harta, harto de, groser*, fracas*, desastre, arruin*, salió mal, salido mal, el peor, la peor, horrible, terrible, fatal,
      me lesioné, lesionad*, se rompió, se me rompió, se nos rompió, ha roto, han roto, había roto, habían roto, llegó rot*, se dañó, se echó a perder, se agriet*, rompieron, se estropeó, descompuso, se quemó, me quemó, nos quemó, quemaron, se inundó, gotera*, se perdió, se me cayó, acoso, divorcio, rechaz*, lloré, llorando, estresad*,
      me despidieron, perdí, perdimos, robaron, copiaron, han copiado, plantada, tirar la toalla, rendirme, no vino nadie, nadie vino, no llegó nadie, no vendí, no vendimos, no he vendido, no puedo más, queja*, desanimad*, odio`),
    tip: splitList(`
      tip, tips, consejo, consejos, truco, trucos, 3 formas, 3 maneras, 3 cosas, 3 pasos, 3 razones, 3 señales, 3 claves, 3 hábitos, 3 ejercicios, 3 ideas, errores, lecciones, mito, mitos, ^sabías que,
      ^nunca, ^evita, ^deja de, ^usa, ^guarda, ^pon, ^añade, ^agrega, ^riega, ^lava, ^bebe, ^toma agua, ^congela, ^cepilla, ^estira, ^aplica, ^calienta, ^asegúrate, ^no uses, ^no guardes, ^no riegues, ^no laves, ^no dejes, ^no metas, ^no pongas, ^no hagas,
      ^si tu, ^si tus, deberías, no necesitas, el secreto, la clave, ^receta, ^ingredientes, ^cómo hacer, ^cómo cuidar, ^cómo elegir, ^para que tu*`),
    openTopic: splitList(`
      ^cómo hacer, ^cómo cuidar, ^cómo elegir, ^cómo empezar, ^cómo preparar, ^cómo conservar, ^cómo mejorar, ^cómo organizar, ^cómo limpiar, ^cómo usar, ^cómo evitar, ^cómo saber, ^cómo ahorrar, ^cómo mantener, ^cómo conseguir, ^cómo vender, ^cómo combinar, ^cómo regar, ^cómo enseñar, ^cómo empecé, ^cómo crear, ^cómo decorar, ^cómo dormir,
      ^por qué, ^tips, ^consejos, ^trucos, ^ideas para, ^ideas de, ^formas de, ^beneficios de*, ^los beneficios, ^ventajas de*, ^la importancia de*, ^importancia de*, ^diferencia entre, ^diferencias entre, ^la diferencia entre, ^qué hacer, ^qué ver, ^guía, ^la mejor forma de, ^lo que aprendí, ^errores, ^mitos,
      3 tips, 3 consejos, 3 trucos, 3 formas, 3 maneras, 3 cosas, 3 pasos, 3 razones, 3 señales, 3 errores, 3 lecciones, 3 ideas, 3 hábitos, 3 ejercicios, 3 claves, 3 estiramientos, ^top 5`),
    giveaway: splitList(
      'sorteo, sorteazo, sorteamos, sortear, giveaway, rifa, ^gana un*, para participar',
    ),
    hiring: splitList(`
      contratando, vacante, vacantes, oferta de empleo, oferta de trabajo, únete al equipo, cv, currículum, hoja de vida, buscamos personal, se busca personal, se solicita, media jornada, medio tiempo, jornada completa,
      buscamos camarer*, buscamos meser*, buscamos barista, buscamos ayudante, busco ayudante, buscamos cociner*, buscamos estilista, buscamos dependient*`),
    milestone: splitList(`
      aniversario, 1 seguidores, 1k seguidores, mil seguidores, 1 suscriptores, 1k suscriptores, ya somos 1*, cumplimos 1, cumplimos un, cumplimos dos, cumplimos tres, cumplimos cinco, cumplimos diez, cumplo 1, cumplo un, cumple 1, cumple un año, hoy hace 1, hoy hace un,
      ganamos, gané, premio a*, finalista*, nominad*, llegamos a los 1*, llegamos a 1*, me gradué, me certifiqué, primera maratón, primer maratón, primera media maratón, récord personal, tenemos las llaves, pedido número 1`),
    introduction: splitList(`
      presento a, presentamos a, ^conoce a, ^conozcan a, ^conoced a, bienvenida a nuestr*, damos la bienvenida, se une al equipo, se suma al equipo, se incorpora, nueva integrante, nuevo integrante, nueva compañera, nuevo compañero, ^me presento, ^ella es`),
    wishes: splitList(`
      ^feliz lunes, ^feliz martes, ^feliz miércoles, ^feliz jueves, ^feliz viernes, ^feliz sábado, ^feliz domingo, ^feliz fin de, ^feliz semana, ^feliz inicio, ^feliz año, ^feliz navidad, ^feliz día, ^feliz halloween, ^feliz san, ^feliz 1, ^felices fiestas, ^felices pascuas, ^felices reyes, deseamos, ^les deseo, ^os deseo, ^buenos días$`),
    thanks: splitList(
      '^gracias, ^muchas gracias, ^mil gracias, ^muchísimas gracias, ^millones de gracias, agradecer, agradecid*, agradecemos',
    ),
    offer: splitList(`
      descuento*, dto, % off, 1 % en, % menos, al 1 %, mitad de precio, rebajas, rebajad*, oferta, ofertas, promo, promos, promoción, liquidación, cupón, el código, con código, 2x1, 2 x 1, 2 por 1, dos por uno, happy hour, black friday, hot sale, precio especial, precio de lanzamiento,
      envío gratis, envíos gratis, envío gratuito, clase gratis, prueba gratis, mes gratis, sesión gratis, matrícula gratis, inscripción gratis, café gratis, consulta gratis, gratis con, te regalamos`),
    booking: splitList(`
      hueco, huecos, citas disponibles, citas libres, turnos disponibles, turnos libres, horas disponibles, horarios disponibles, espacios disponibles, lugares disponibles, cupos disponibles, plazas libres, plazas disponibles, disponibilidad, agenda abierta, abro agenda, abrimos agenda, abierta la agenda,
      reservas abiertas, abrimos reservas, inscripciones abiertas, matrícula abierta, encargos abiertos, comisiones abiertas, se liberó, una cancelación, 1 turnos, 1 citas, tengo 1 lugares, tengo 1 espacios, quedan 1 lugares, quedan 1 plazas, quedan 1 cupos, últimos turnos, mini sesiones, minisesiones, quedan mesas, mesas libres, fechas libres, fechas disponibles, tomando pedidos`),
    event: splitList(`
      taller de, ^taller, curso, masterclass, webinar, evento, pop up, mercadillo, mercadito, en el mercado, bazar, feria, expo, festival, estaremos en, estaré en, puertas abiertas, open house, micro abierto, en vivo, en directo, dj, cata, degustación, fiesta, retiro, exposición, firma de, presentación,
      encuentro, quedada, club de lectura, clase, concierto, noche de, karaoke, trivia, cuentacuentos, charla, conferencia, seminario, torneo, inauguración, excursión, ruta`),
    launch: splitList(`
      ^nuevo, ^nueva, ^nuevos, ^nuevas, nuestro nuevo, nuestra nueva, mi nuevo, mi nueva, tenemos nuev*, novedad*, lanzamos, lanzamiento, lanzo, estrenamos, estreno, presentamos, ya disponible*, ya está disponible, ya están disponibles, ya está aquí, ya están aquí, ya a la venta, ya tenemos, ya hay, ya llegó, llegaron, ^llegó, ^llega, han llegado, ha llegado, acaba de llegar, acaban de llegar, recién llegad*,
      ^vuelve, ^vuelven, ^volvió, ya volvió, ha vuelto, han vuelto, volvieron, ^regresa*, de vuelta, próximamente, muy pronto, preventa, ya abrimos, inauguramos, gran apertura, nueva carta, nuevo menú, nueva colección, nuevo sabor, ya salió, ahora también`),
    product: splitList(`
      en venta, a la venta, se vende, vendo, se alquila, se renta, ^alquilo, ^rento, en alquiler, en renta, en stock, disponible en, disponibles en, tarjeta regalo, tarjetas regalo, tarjetas de regalo, por encargo, bajo pedido, sobre pedido, en etsy, ofrecemos, ofrezco, a domicilio, hacemos envíos, menú del día, plato del día, menú de hoy`),
    showcase: splitList(`
      antes y después, transformación, cambio de look, así quedó, así quedaron, ha quedado, cómo quedó, terminé est*, terminé el, terminé la, por fin termin*, recién terminad*, ^vendid*, hice est*, hicimos est*, para una clienta, para un cliente, último trabajo, último proyecto, 3 semanas de trabajo, 3 horas de trabajo, 3 días de trabajo, 3 meses de trabajo, resultado final`),
    behindTheScenes: splitList(`
      detrás de cámara*, detrás de escena, entre bastidores, un adelanto, en proceso, un día en, un día conmigo, trabajando en, ^preparando, ^empacando, ^empaquetando, ^probando, ^editando, ^montando, ^armando, ^horneando, ^amasando, ^haciendo, ^pintando, ^esmaltando, así hacemos, así se hace, así preparamos, desde las 4 de la mañana`),
  },
  idioms: splitList(`
    no hay nada, no hay mejor, no hay que, no hay excusa*, no hay secreto*, no hay atajo*, no hay edad, no hay dos, no te lo pierdas, no te pierdas, no se lo pierdan, no os lo perdáis, no olvides, no te quedes sin, no me lo creo, no lo puedo creer, no puedo creer, nunca pensé, no hace falta, no necesitas experiencia,
    me perdí, nos perdimos, cansada de, cansado de, piernas cansadas, piel cansada, ojos cerrados, bien cerrado, frasco cerrado, recipiente cerrado, grupo cerrado, sin luz directa, sin luz natural,
    frente al hospital, junto al hospital, se nos fue la luz, se nos fue de las manos`),
  pastMarkers: splitList(`
    ayer, anoche, semana pasada, sábado pasado, domingo pasado, año pasado, mes pasado, el otro día, fue, fueron, era, estaba, estuvo, estuve, estuvimos, tuve, tuvimos, fui, fuimos, vino un*, vinieron, hice, hicimos, hizo, logró, consiguió, trajo, dijo, preguntó, pidió, me contó, me escribió, entró,
    encontré, conocí, probé, empecé, empezamos con, aprendí, decidí, descubrí, dejé mi, hace 1 años, hace 1 meses, hace un año, hace años, me di cuenta, resumen de*`),
  titleCount: /^(?:(?:mis|nuestr[oa]s|l[oa]s) )?(?:top )?\d+ /i,
  themes: {
    contact: splitList(
      'dm, md, mensaje*, privado, inbox, escríbe*, escríba*, llama, lláma*, whatsapp, correo, mail, email, link, enlace, bio, reserva en, reserva por, reservas, pedidos al, pedidos por, inscríbete, apúntate, web, cv, informes, http*, www, com',
    ),
    comment: splitList(
      'coment*, cuéntame, cuéntanos, cuéntenme, contadme, dime, dinos, vota*, te leo, os leo, los leo, las leo',
    ),
    thanks: splitList('gracias, agradec*, agradezco'),
    apology: splitList('lo siento, sentimos, perdón, disculp*, lament*'),
  },
  currencyWords: splitList(
    '1 euro*, 1 eur, 1 pesos, mil pesos, 1 dólares, 1 usd, 1 mxn, 1 soles, 1 quetzales, 1 colones, 1 bolivianos, 1 lucas, 1e',
  ),
  topicPatterns: [
    new RegExp(`^(?:nuestr[oa]s? |mis? |el |la )?nuev[oa]s? ${NOUN_PHRASE}${PHRASE_END}`, 'i'),
    new RegExp(
      `descuento en (?:tod[oa]s? )?(?:l[oa]s? |el |nuestr[oa]s? )?(?!tienda|web|compra)${NOUN_PHRASE}${PHRASE_END}`,
      'i',
    ),
    new RegExp(
      `^((?:taller|curso|clase|cata|retiro|noche|feria|club) de [a-zà-ÿ]+(?: [a-zà-ÿ]+){0,2}?)${PHRASE_END}`,
      'i',
    ),
  ],
  trendModifiers: splitList(`
    receta, recetas, ideas, consejos, tips, fácil, mejor, mejores, rápido, saludable, casero, casera, casa, principiantes, cerca de mí, rutina, tendencia, tendencias, inspiración, reto, día, semana, nacional, mundial, internacional, temporada, cuidado, guía, plan, vida, primavera, verano, otoño, invierno`),
  ambiguousNicheTerms: splitList(
    'arte, artista, artesanal, artesano, libro, lectura, comida, cocina, boutique, propiedad, jardín, pelo, gato, perro, dibujo, belleza, plantas, salón, taller, estudio, casa',
  ),
};
