import { splitList } from '../../splitList';

// Stems ignore the final vowel, so pairs such as "pasta" and "pasto" or "saldi" and "saldo" are omitted.
export const hashtagSubjects = splitList(`
lievito madre, cornetti, focaccia, brioche, panettone, pandoro, cannoli, maritozzo, tiramisu,
crostata, biscotti, cheesecake, cioccolato, pistacchio, gelato artigianale, cappuccino,
matcha, latte art, colazione, brunch, aperitivo, spritz, pasta fresca, carbonara, risotto,
tortellini, lasagne, tartufo, zucca, fragole, sushi, hamburger, cocktail, birra artigianale,
vino naturale, degustazione, vendemmia, vegano, senza glutine, miele, squat, stretching,
postura, maratona, running, pilates, yin yoga, vinyasa, meditazione, massaggio, balayage,
capelli ricci, cheratina, manicure, nail art, semipermanente, pulizia viso, skincare,
trucco sposa, vintage, gioielli, orecchini, ceramica, candele, sapone, uncinetto, ricamo,
acquerello, illustrazione, tatuaggio, matrimonio, gravidanza, tramonto, trekking, campeggio,
roma, milano, napoli, torino, firenze, bologna, venezia, palermo, genova, verona, sicilia,
sardegna, puglia, toscana, dolomiti, lisbona, parigi, giappone, portogallo, grecia,
ristrutturazione, carta da parati, monstera, orchidee, pomodori, tulipani, peonie, bouquet,
terrario, cucciolo, toelettatura, mutuo, home staging, seo, newsletter, podcast, freelance,
partita iva, webinar, firmacopie, poesia, thriller, chitarra, pianoforte, jazz,
musica dal vivo, buono regalo, idee regalo, fatto a mano, fai da te, natale, pasqua,
carnevale, ferragosto, halloween, black friday, san valentino, festa della mamma, autunno,
primavera, gnocchi, polenta, arancini, piadina, carciofi, asparagi, pastiera, zeppole,
frittelle, nebbiolo, barolo, prosecco, olio nuovo, laminazione ciglia, sopracciglia,
capelli bianchi, frangia, cappotti, jeans, amigurumi, pothos, piante grasse, svezzamento,
trilocale, bilocale, parquet, matera, fantasy, isee, pressoterapia, ficus, calathea,
gomme invernali, basilicata, calabria, umbria, abruzzo, liguria, salento, islanda, marocco,
castagnole, cotechino, maglione, barboncino`);
