import { splitList } from '../../splitList';

export const hashtagSubjects = splitList(`
  masa madre, croissant, focaccia, brioche, pan de muerto, pan dulce, roscón de Reyes, rosca de Reyes, roles de canela, rollos de canela, brownies, galletas, cupcakes, cheesecake, tarta de queso, tres leches, alfajores, medialunas, churros, torrijas, empanadas, chocolate, pistacho, dulce de leche,
  espresso, cold brew, café de especialidad, latte art, matcha, brunch, desayuno, merienda, pizza, pasta, paella, tapas, croquetas, ramen, sushi, tacos, tamales, pozole, chilaquiles, arepas, ceviche, hamburguesas, mariscos, menú del día, cócteles, cerveza artesanal, cata de vinos, mezcal, vermut, helado,
  vegano, vegetariano, sin gluten, sin lactosa, sin azúcar, proteína, batch cooking, freidora de aire, miel, abejas, aceite de oliva,
  peso muerto, sentadillas, dominadas, glúteos, hiit, movilidad, estiramientos, maratón, media maratón, running, entrenamiento funcional, entrenamiento personal, pilates, yin yoga, vinyasa, yoga prenatal, meditación, retiro de yoga, autocuidado, salud mental, masaje, fisioterapia,
  balayage, mechas, flequillo, rizos, keratina, corte de pelo, cambio de look, uñas acrílicas, uñas de gel, nail art, manicura, pedicura, semipermanente, lifting de pestañas, pestañas, cejas, limpieza facial, skincare, retinol, protector solar, maquillaje,
  vintage, lino, segunda mano, aretes, collares, pulseras, joyería, vestidos, cerámica, tazas, velas, jabones, crochet, amigurumi, bordado, macramé, costura, carpintería, acuarela, óleo, ilustración, mural, tatuaje, retrato,
  sesión de fotos, mini sesiones, boda, atardecer, amanecer, senderismo, camping, ciclismo, surf, escapada,
  Madrid, Barcelona, Valencia, Sevilla, Málaga, Asturias, Galicia, CDMX, Oaxaca, Guadalajara, Monterrey, Cancún, Bogotá, Medellín, Cartagena, Buenos Aires, Cusco, Lisboa, París, Roma, Japón, Italia, Portugal, Perú, Marruecos, Tailandia,
  decoración, interiorismo, monstera, suculentas, orquídeas, cactus, tulipanes, peonías, girasoles, ramo de novia, flores secas, terrario, huerto, compost,
  cachorro, peluquería canina, adiestramiento, adopción, club de lectura, novela, poesía, lactancia, crianza, marca personal, marketing digital, redes sociales, productividad, finanzas personales, hipoteca,
  Navidad, Halloween, Black Friday, San Valentín, Semana Santa, Día de Muertos, Día de la Madre, Día del Padre, hecho a mano`);
