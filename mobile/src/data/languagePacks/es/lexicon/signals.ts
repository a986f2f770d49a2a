import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
falleci*, fallece, murió, ha muerto, muerte de, su muerte, funeral, velorio, velatorio, tanatorio,
sepelio, entierro, luto, descanse en paz, descansa en paz, qepd, dep, en memoria de, pésame,
condolencias, cáncer, quimio*, leucemia, metástasis, tumor, paliativos, ictus, hospitaliz*,
en la uci, terapia intensiva, está grave, muy enferm*, suicidio, damnificad*, terremoto, sismo,
incendio, huracán, inundaciones, riada, la dana, emergencia familiar, cruzó el arcoíris,
eutanasia, que dormirl*, no sobrevivió, perdí a mi bebé, perdí el embarazo, perdimos el embarazo,
ya no está entre nosotros, se fue al cielo, último adiós, partió al cielo, puente del arcoíris,
sensible pérdida, irreparable pérdida, triste noticia`),
  idioms: splitList(`
no hay nada, no hay mejor, no hay excusa*, no hay secreto*, no hay edad, no hay dos,
no te lo pierdas, no te pierdas, no se lo pierdan, no os lo perdáis, no olvides,
no te quedes sin, no me lo creo, no lo puedo creer, no puedo creer, nunca pensé, no hace falta,
no necesitas experiencia, murió de risa, murió de amor, entierro de la sardina`),
  titleCount:
    /^(?:(?:mis|nuestr[oa]s|l[oa]s) )?(?:top )?\d+ (?=(?:\S+ )?(?:tips|consejos|trucos|formas|maneras|cosas|pasos|razones|señales|errores|lecciones|ideas|hábitos|ejercicios|claves|estiramientos))/i,
  themes: {
    contact: splitList(
      'dm, md, mensaje*, privado, inbox, escríbe*, escríba*, escribid*, escribinos, escribime, llama, lláma*, whatsapp, correo, mail, email, link, enlace, bio, reserva en, reserva por, reservas, pedidos al, pedidos por, inscríbete, apúntate, web, cv, informes, http*, www, com',
    ),
    comment: splitList(
      'coment*, cuéntame, cuéntanos, cuéntenme, contadme, dime, dinos, vota*, te leo, os leo, los leo, las leo',
    ),
    thanks: splitList('gracias, agradec*, agradezco'),
    apology: splitList('lo siento, sentimos, perdón, disculp*, lament*'),
  },
  currencyWords: splitList(
    '1 euro*, 1 eur, 1 pesos, mil pesos, 1 dólares, 1 usd, 1 mxn, 1 soles, 1 quetzales, 1 colones, 1 bolivianos, 1 lucas, 1 pavos, 1e',
  ),
  trendModifiers: splitList(`
receta, recetas, ideas, consejos, tips, fácil, mejor, mejores, rápido, saludable, casero,
casera, casa, principiantes, cerca de mí, rutina, tendencia, tendencias, inspiración, reto,
día, semana, nacional, mundial, internacional, temporada, cuidado, guía, plan, vida,
primavera, verano, otoño, invierno`),
  ambiguousNicheTerms: splitList(
    'arte, artista, artesanal, artesano, libro, lectura, comida, cocina, boutique, propiedad, jardín, pelo, gato, perro, dibujo, belleza, plantas, salón, taller, estudio, casa',
  ),
};
