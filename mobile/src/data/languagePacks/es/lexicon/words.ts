import { splitList } from '../../splitList';

/** Words whose spelling without diacritics is no other word, or a far rarer one. */
export const accentedWords = splitList(`
  además, ahí, allá, allí, acá, aquí, así, algún, ningún, atrás, detrás, después, jamás, más, ojalá, quizá, quizás, según,
  también, todavía, través, demás, recién, mío, mía, míos, adiós, día, días, mediodía, miércoles, sábado, sábados, mañana, mañanas,
  año, años, añitos, cumpleaños, otoño, navideño, navideña, navideños, navideñas, niño, niña, niños, niñas, pequeño, pequeña,
  pequeños, pequeñas, señor, señora, señal, señales, diseño, diseños, diseñar, diseñador, diseñadora, diseñamos, baño, baños,
  sueño, sueños, dueño, dueña, dueños, tamaño, tamaños, montaña, montañas, pestañas, campaña, compañía, compañero, compañera, compañeros,
  acompañar, acompañarnos, acompañarme, acompaña, acompañó, acompañaron, enseñar, enseño, enseñamos, añadir, añade, daño, dañado, cariño, piña,
  leña, caña, cañas, castañas, cabaña, reseña, reseñas, español, española, muñeca, muñecos, pañuelo, paño, pañales, buñuelos, champiñones, lasaña, piñata,
  están, estás, estará, estarán, estaré, estáis, estábamos, será, serán, habrá, había, habían, tendrá, tendré, tenía, tenían, teníamos,
  tenéis, tenés, podéis, podés, queréis, querés, sabéis, habéis, hacéis, preferís, podrá, podrás, podré, podría, podrías, podía, quería, quedé,
  sabía, conocía, decía, parecía, creía, veía, sentía, vivía, venía, vendía, salía, dormía, hacían, hacíamos, querían, queríamos, floreció, creció, apareció, sobrevivió, tóxico, tóxica, tóxicos, tóxicas, ácido, húmedo, húmeda, líquido, térmico, aromáticas, automático, autónomo, autónomos, nómina, límite, currículum, sabías, sabían, debería, deberías, gustaría, encantaría, haré, hará, daré, iré, volveré, volverá, abrirá, cerrará, permanecerá, llegará, llegarán,
  subirán, saldrá, saldrán, éramos, empecé, comencé, aprendí, decidí, abrí, perdí, vendí, recibí, conocí, descubrí, conseguí, salí, sentí, volví, corrí, escribí, pedí,
  encontré, probé, pensé, empezó, comenzó, salió, pidió, abrió, volvió, murió, falleció, nació, rompió, decidió, escribió, perdió, vendió, subió,
  cayó, ocurrió, aprendió, cumplió, consiguió, eligió, comió, encontró, llovió, inundó, preguntó, escríbenos, escríbeme, escríbanos, escríbanme, llámanos, llámame,
  cuéntame, cuéntanos, mándame, mándanos, envíanos, envíame, envía, visítanos, síguenos, sígueme, apúntate, inscríbete, anímate, pásate, acércate, únete,
  pruébalo, pruébala, pídelo, llévate, cuídate, contáctanos, déjalo, déjala, regístrate,
  último, última, últimos, últimas, próximo, próxima, próximos, próximas, próximamente, único, única, únicos, únicas, fácil, fáciles, difícil, difíciles,
  rápido, rápida, rápidos, rápidas, útil, útiles, increíble, increíbles, básico, básica, básicos, clásico, clásica, clásicos, típico, típica, mínimo, máximo,
  frío, fría, fríos, frías, cálido, vacío, vacía, orgánico, orgánica, ecológico, ecológica, auténtico, mágico, mágica, físico, física, médico, técnico, técnicos, técnica, técnicas,
  eléctrico, eléctrica, económico, fantástico, romántico, acrílico, acrílicas, artístico, gráfico, fotográfica, común, muchísimo, muchísimas, muchísima, riquísimo, buenísimo,
  café, cafés, menú, menús, azúcar, limón, jamón, salmón, atún, maíz, plátano, plátanos, melón, sandía, maracuyá, arándanos, almíbar, turrón, roscón, bombón, tiramisú, puré,
  calabacín, brócoli, orégano, sándwich, cóctel, cócteles, cruasán, proteína, proteínas, calorías, cafeína, jabón, champú, algodón, cerámica, óleo, lámina, láminas, lámpara,
  salón, balcón, rincón, sillón, sofá, jardín, ático, árbol, árboles, raíz, raíces, orquídea, orquídeas, corazón, razón, montón, maratón, pantalón, botón, cupón, patrón, marrón,
  bebé, bebés, mamá, mamás, tío, tía, teléfono, móvil, cámara, cámaras, recámara, recámaras, lámparas, sofás, películas, códigos, teléfonos, guías, áreas, sábanas, cárdigan, suéter, suéteres, bálsamo, sérum, colágeno, hialurónico, láser, linfático, tónico, pélvico, rústico, rústica, cítricos, sésamo, cúrcuma, jalapeño, ñoquis, cuñada, página, páginas, número, números, código, catálogo, artículo, artículos, envío, envíos, crédito, débito,
  música, película, guía, país, países, río, área, época, éxito, método, hábito, hábitos, músculo, músculos, glúteos, estrés, energía, alegría, fotografía, fotógrafo, fotógrafa,
  tecnología, psicología, psicóloga, mayoría, garantía, categoría, mercancía, asesoría, mentoría, consultoría, poesía, clínica, estética, cosmética, política, análisis, diagnóstico,
  cáncer, víctimas, pésame, inglés, francés, alemán, japonés, interés, dólares, kilómetros, depósito, plástico, capítulo, ánimo, jóvenes, imágenes, exámenes, cutícula, cutículas, apagón, huracán`);

/** Names that are also common words (Rosa, Sol, Pilar, Lima, Chile) are omitted. */
export const properNouns = splitList(`
  Navidad, Nochebuena, Nochevieja, Pascua, Halloween, Instagram, TikTok, YouTube, LinkedIn, Facebook, Pinterest, WhatsApp, Google,
  Etsy, Amazon, Shopify, Airbnb, Canva, Excel, Spotify, Glovo, Rappi, Uber, Bizum, PayPal, iPhone, ChatGPT, Michelin, CrossFit, IKEA,
  DM, MD, CV, IVA, IRPF, SEO, IA, CEO, PDF, DJ, VIP, HIIT, SPF, TV, CRM, B2B, CDMX, MXN, USD, XS, XL, XXL, A3, A4, A5,
  España, México, Colombia, Perú, Ecuador, Venezuela, Uruguay, Paraguay, Bolivia, Guatemala, Honduras, Nicaragua, Panamá, Cuba, Brasil,
  Portugal, Francia, Italia, Alemania, Grecia, Japón, Tailandia, Marruecos, Etiopía, Kenia, Islandia, Europa, Asia, África, América, Latinoamérica,
  Madrid, Barcelona, Valencia, Sevilla, Málaga, Bilbao, Zaragoza, Alicante, Murcia, Cádiz, Córdoba, Toledo, Salamanca, Vigo, Gijón, Oviedo, Galicia, Asturias,
  Andalucía, Mallorca, Menorca, Ibiza, Tenerife, Guadalajara, Monterrey, Puebla, Oaxaca, Cancún, Mérida, Querétaro, Chiapas, Veracruz, Tulum, Coyoacán, Bogotá, Medellín, Cali,
  Cartagena, Huila, Quito, Cusco, Caracas, Santiago, Valparaíso, Mendoza, Bariloche, Palermo, Patagonia, Montevideo, Miami, París, Roma, Londres, Lisboa, Oporto, Berlín, Tokio,
  Adrián, Adriana, Alberto, Alejandra, Alejandro, Álex, Alicia, Álvaro, Ana, Andrea, Andrés, Antonio, Beatriz, Bruno, Camila, Carla, Carlos, Carmen, Carolina,
  Claudia, Cristina, Dani, Daniel, Daniela, David, Diego, Eduardo, Elena, Emma, Enrique, Eva, Felipe, Fernanda, Fernando, Francisco, Gabriel, Gabriela, Guadalupe, Hugo,
  Inés, Irene, Isabel, Iván, Javi, Javier, Jesús, Jimena, Joaquín, Jorge, José, Juan, Julia, Julián, Laura, Lola, Lorena, Lucas, Lucía, Luis, Luisa, Lupita, Manolo, Manuel, María,
  Mariana, Mario, Marta, Martín, Martina, Mateo, Miguel, Mónica, Natalia, Nicolás, Nuria, Óscar, Pablo, Paco, Paola, Patricia, Paula, Pedro, Pepe, Rafael, Ramón, Raquel, Raúl, Ricardo,
  Roberto, Rodrigo, Rubén, Sandra, Sara, Sebastián, Sergio, Silvia, Sofía, Sonia, Susana, Teresa, Valentina, Valeria, Verónica, Víctor, Ximena, Toby, Rocky, Nala, Simba,
  García, González, Rodríguez, Fernández, López, Martínez, Sánchez, Pérez, Gómez, Hernández, Ramírez, Díaz, Ruiz, Juárez`);
