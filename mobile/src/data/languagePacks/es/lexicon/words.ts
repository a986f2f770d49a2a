import { splitList } from '../../splitList';

/**
 * Words whose spelling without diacritics is no other word, or a far rarer one. They are either
 * very frequent or missing from the models' vocabulary.
 */
export const accentedWords = splitList(`
además, ahí, allí, acá, aquí, así, algún, ningún, después, más, quizá, quizás, también, todavía,
través, día, días, miércoles, sábado, sábados, mañana, año, años, añitos, cumpleaños, otoño,
navideño, navideña, navideños, navideñas, niño, niña, niños, diseñar, diseñador, diseñamos,
sueños, tamaños, montañas, acompañarnos, acompañarme, acompaña, acompañaron, enseño, añadir,
dañado, castañas, muñecos, pañuelo, champiñones, lasaña, piñata, están, tendré, podrá, podrás,
podría, podrías, hacíamos, querían, queríamos, creció, sobrevivió, tóxico, tóxicos, tóxicas,
húmeda, térmico, autónomos, currículum, deberías, encantaría, daré, volveré, permanecerá,
subirán, saldrá, comencé, decidí, recibí, descubrí, corrí, comenzó, murió, falleció, decidió,
ocurrió, cumplió, consiguió, escríbenos, escríbeme, escríbanos, escríbanme, llámanos, llámame,
cuéntame, mándame, envíanos, envíame, envía, visítanos, síguenos, sígueme, apúntate, inscríbete,
anímate, pásate, acércate, únete, pruébalo, pruébala, llévate, cuídate, contáctanos, déjala,
regístrate, último, última, últimos, últimas, próximo, próxima, próximos, próximas,
próximamente, únicos, fáciles, difíciles, rápida, rápidos, increíble, increíbles, básico,
típico, típica, frías, cálido, orgánica, ecológico, ecológica, auténtico, mágica, técnicos,
técnicas, económico, fantástico, romántico, acrílicas, artístico, gráfico, fotográfica,
muchísimas, riquísimo, café, menú, plátanos, bombón, tiramisú, sándwich, cóctel, proteínas,
calorías, cafeína, sofás, códigos, teléfonos, áreas, cárdigan, suéter, suéteres, bálsamo,
colágeno, hialurónico, linfático, rústica, cúrcuma, jalapeño, ñoquis, artículos, envío, envíos,
débito, película, éxito, hábitos, músculos, glúteos, estrés, energía, alegría, fotógrafa,
tecnología, psicología, mayoría, categoría, mercancía, consultoría, cosmética, política,
análisis, víctimas, pésame, japonés, cutícula, cutículas, ranúnculos, encía, vehículo,
depósitos, tímido, matemáticas, química, gramática, violín, pájaro, océano, espárragos, piñones,
ibérico, pestaña, mármol, edredón, bilingüe, préstamo, síntomas, estómago, analógica, analógico,
sillín, vendrán, tendrán, chuletón, cirugía, alérgica, alérgico, subáis, peonía, nítidas,
llovía, comí, conoció, párrafo, párrafos, agáchate, escúchame, avísame, avísanos, avísenme,
avísennos, cuéntenme, díganme, resérvalo, aprovéchalo, úsalo, guárdalo, riégala, lávalo,
mézclalo, podrán, podríamos, haría, vendría, volverán, abrirán, empezaré, subiré, contaré,
recibió, sirvió, prometió, respondió, ofreció, descubrió, reventó, elegí, viví, cumplí, torcí,
dañada, extraño, engaño, viña, añejo, migraña, riñón, tacón, mechón, salchichón, melocotón,
requesón, polvorón, cinturón, hormigón, tendón, azafrán, rúcula, búfala, lácteos, sólidos,
básicas, clásicas, ecológicos, orgánicos, eléctricos, hidráulico, crónico, crónica, oxígeno,
catástrofe, lágrimas, trámite, métricas, estadísticas, módulo, cítrico, exótico, escenografía,
autonomía, economía, biografía, caligrafía, serigrafía, datáfono, corrompió, corrió, pudrió,
derritió, calcetín, boquerón, mejillón, mídela, mídelo, querés, tenés, preferís, rígido`);

/** Names that are also common words (Rosa, Sol, Pilar, Lima, Chile) are omitted. */
export const properNouns = splitList(`
Navidad, Instagram, TikTok, YouTube, LinkedIn, Facebook, Pinterest, WhatsApp, Google, PayPal,
iPhone, ChatGPT, CrossFit, IKEA, DM, MD, CV, IVA, IRPF, SEO, CEO, VIP, HIIT, SPF, TV, B2B, CDMX,
MXN, XS, XL, A3, A4, A5, España, México, Colombia, Venezuela, Uruguay, Paraguay, Bolivia,
Guatemala, Nicaragua, Portugal, Grecia, Tailandia, Etiopía, Islandia, Asia, África, América,
Latinoamérica, Madrid, Andalucía, Mallorca, Tenerife, Monterrey, Cancún, Querétaro, Veracruz,
Medellín, Caracas, Valparaíso, Bariloche, Palermo, Patagonia, Miami, Londres, Tokio, Adrián,
Adriana, Alberto, Alejandra, Alejandro, Álex, Alicia, Beatriz, Camila, Carla, Carlos, Claudia,
Dani, Daniel, Daniela, David, Diego, Eduardo, Emma, Enrique, Eva, Fernanda, Fernando, Gabriel,
Gabriela, Isabel, Javier, Jorge, Lola, Luisa, Lupita, Manuel, Mariana, Mario, Martina, Mónica,
Natalia, Óscar, Pablo, Paco, Paola, Patricia, Paula, Rafael, Ramón, Raquel, Ricardo, Roberto,
Sandra, Sara, Sebastián, Sergio, Susana, Teresa, Valentina, Valeria, Verónica, Víctor, Toby,
Rocky, Nala, Simba, González, Rodríguez, Fernández, Martínez, Sánchez, Gómez, Hernández,
Ramírez, Díaz, Juárez, Chamberí, Polanco, Belgrano, Miraflores, Chapinero, Cantabria, Cataluña,
Pirineos, Santander, Jalisco, Tijuana, Arequipa, Ushuaia, Vietnam, Noelia, Lourdes, Leticia,
Florencia, Julieta, Agustín, Matías, Tomás, Gredos, Ruzafa`);
