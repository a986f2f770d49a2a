import { splitList } from '../../splitList';

export const hashtagSubjects = splitList(`
levain, croissant, baguette, brioche, pain au chocolat, viennoiserie, galette des rois, macarons,
cookies, chocolat, tarte au citron, crepes, chandeleur, matcha, latte art, chocolat chaud, brunch,
pizza, risotto, sushi, burger, raclette, fromage, fruits de mer, cocktails, vin nature,
degustation, vegan, sans gluten, batch cooking, miel, abeilles, squat, musculation, gainage,
marathon, trail, running, pilates, yin yoga, vinyasa, meditation, sophrologie, massage, sommeil,
balayage, chignon, coloration, manucure, nail art, semi permanent, soin visage, maquillage,
vintage, seconde main, bijoux, bracelet, poterie, ceramique, bougies, savon, crochet, tricot,
broderie, couture, aquarelle, linogravure, illustration, tatouage, mariage, grossesse, argentique,
road trip, randonnee, camping, surf, paris, lyon, marseille, lille, nantes, toulouse, strasbourg,
annecy, bruxelles, montreal, bretagne, normandie, provence, alsace, lisbonne, italie, portugal,
japon, espagne, maroc, renovation, papier peint, monstera, orchidees, tomates, tulipes, pivoines,
bouquet, terrarium, potager, compost, chiot, chaton, toilettage, education canine, immobilier,
home staging, seo, newsletter, podcast, freelance, webinaire, dedicace, polar, guitare, piano,
jazz, concert, carte cadeau, idee cadeau, zero dechet, fait main, fait maison, diy, noel,
marche de noel, paques, halloween, black friday, saint valentin, fete des meres, fete des peres,
soldes`);
