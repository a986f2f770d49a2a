import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const NOUN_PHRASE = '([a-zà-ÿœ’-]+(?: [a-zà-ÿœ’-]+){0,3}?)';
const PHRASE_END =
  '(?=$|[,.\\u00A0]| (?:est|sont|ce|cette|dès|jusqu\\S+|pour|avec|demain|disponibles?|arriv\\S+|dimanche|[a-z]+di)(?: |$)| (?:à )?\\d)';

// Cues ignore accents, so "fermé" needs context to differ from "ferme", and "marché" from "marche".
export const signals: Signals = {
  intents: {
    somber: splitList(`
    décès, décédé*, est mort, est morte, la mort, nous a quitté*, m'a quitté*, s'est éteint*,
    obsèques, enterrement, funérailles, deuil, repose en paix, ^rip, en mémoire, à la mémoire,
    condoléances, cœur lourd, cœur brisé, tristesse, triste nouvelle, tragédie, tragique, drame,
    cancer, chimio*, diagnostiqué*, fausse couche, hôpital, hospitalis*, opéré, opérée, opérer,
    suicide, dépression, victimes, sinistrés, séisme, incendie*, attentat*, inondations, la guerre,
    accident, urgence familiale, raisons familiales, euthanasi*, perdu mon père, perdu ma mère,
    perdu mon papa, perdu ma maman, perdu ma grand, perdu mon grand, perdu mon chien,
    perdu mon chat, perdu notre, paradis des, va nous manquer, vas nous manquer, me manque,
    fermeture définitive, ferme définitivement, fermer définitivement, fermons définitivement,
    fermera définitivement, décidé de fermer, décision de fermer, clé sous la porte,
    liquidation judiciaire, cambriol*, vandalis*, arrête l'aventure, arrêtons l'aventure,
    aventure s'arrête, fin de l'aventure, cesse mon activité, arrête mon activité, cessation,
    baisse le rideau, redressement, hommage à notre, adieu mon, adieu ma, dernier souffle,
    rejoint les étoiles, faire piquer, dû l'endormir, pas survécu, avc, tumeur, aux urgences,
    pris feu, abattre le troupeau, abattre tout, abattage du troupeau, est parti à 1 ans,
    est partie à 1 ans, parti trop tôt, partie trop tôt, pense à sa famille, pensons à sa famille,
    pensées vont, pensées à sa, pensée pour sa, une pensée pour les, nous manquera`),
    apology: splitList(`
    désolé*, pardon, excuses, excusez, navré*, malheureusement, hélas, annulé*, annuler, annulons,
    reporté*, retard, retards, retardé*, notre erreur, mon erreur, notre faute, ma faute,
    rappel produit, suis malade, est malade, grippe, covid, gastro, panne, coupure, hors service,
    gêne occasionnée, désagrément*, souffrant*, arrêt maladie, annulation de, nous a lâché*,
    m'a lâché*, ne fonctionne plus, ne marche plus, ne fonctionne pas, bug*, problème technique,
    souci technique, erreur de prix, pas été livré*, indisponible*`),
    notice: splitList(`
    fermé, fermée, fermés, fermées, fermeture, fermons, fermer*, horaires, hausse, augmentation,
    prix augment*, tarifs augment*, vont augmenter, augmenter mes, augmenter nos, nouveaux tarifs,
    tarifs évoluent, tarifs changent, ^merci de, ^attention, acompte, non honoré*, déménag*,
    nouvelle adresse, décalé*, rupture, est complet, sommes complets, c'est complet,
    affiche complet, ^complet, plus de place*, ne prends plus, ne prenons plus, n'acceptons plus,
    espèces uniquement, congé, congés, en vacances du, absent*, fais une pause, travaux dans,
    pour travaux, pas de cours, pas de marché, arnaque*, faux compte, piraté*, dernier jour pour,
    date limite, ^pas de livraison*, ^pas de panier*, ^pas de pain, ^pas de service, n'y aura pas,
    n'aura pas lieu, ne serons pas, ne serai pas, ne sera pas, exceptionnellement, grève,
    intempéries, verglas, vigilance, plus disponible, plus en stock, liste d'attente,
    changement d'horaire, tarif passe, suspendu*, interdit*, revoir nos tarifs, revoir mes tarifs,
    revoir nos prix, obligés de, obligée de, obligé de, contraints de, contrainte de, plus le droit`),
    setback: splitList(`
    dure journée, dure semaine, journée difficile, semaine difficile, mois difficile,
    année difficile, période difficile, compliqué*, sale journée, mauvaise journée, mauvais avis,
    avis négatif, galère*, burn out, burnout, épuisé*, crevé*, fatigué*, débordé*, angoiss*, anxi*,
    triste, déçu*, déception, dégoûté*, frustr*, colère, énervé*, marre, ras le bol, raté*, échec,
    catastroph*, pire, horrible, blessé*, blessure, cassé*, fuite, dégât*, inondé*, disparu*,
    agress*, harcel*, malade, divorce, brûlé*, cramé*, refusé*, pleuré*, peur, stressé*, licenci*,
    perdu un, perdu une, perdu mon, perdu ma, volé, volée, copié*, plagi*, lapin$,
    personne n'est venu*, rien vendu, pas le moral, coup dur, c'est dur, baisser les bras,
    envie d'abandonner, flop, a perdu, ai perdu, avons perdu, grêle, le gel a, ont gelé, sécheresse,
    mildiou, tempête, détruit*, ravagé*, abîmé*, fissuré*, explosé au, effondr*, à la poubelle,
    foutu*, fichu*, tombé à l'eau, tombée à l'eau, tombe à l'eau, a dit non, ne renouvelle pas,
    pas retenu*, pas été retenu*, recalé*, échoué, impayé*, pas payé*, peux plus, à bout,
    nuit blanche, craqué hier, découragé*, démotivé*, pas facile, très dur, trop dur, entorse,
    fracture, tendinite, dû abandonner, dû jeter, sont mortes, sont morts, posé un lapin,
    aucune vente, zéro vente, aucun client, pas un client, insult*, s'est enfui*, s'est échappé*,
    tout recommencer, tout refaire, sans prévenir, pas venu*, no show, sans mon accord,
    sans autorisation, est perdu*, invasion de, se fait embêter, moqueries, sais pas quoi faire,
    sais plus quoi faire, défaite, éliminés, inquiet, inquiète, inquiets`),
    tip: splitList(`
    astuce*, conseil, conseils, ^comment, 3 façons, 3 choses, 3 étapes, 3 raisons, 3 signes,
    erreurs, 3 règles, 3 habitudes, 3 exercices, 3 gestes, idée reçue, ^saviez-vous,
    ^le saviez-vous, ^ne jamais, ^ne pas, ^ne mettez, ^toujours, ^évite*, ^arrêtez, ^arrête de,
    ^utilise*, ^conserve*, ^ajoute*, ^laissez, ^arrose*, ^pensez à, ^pense à, ^si votre, ^si vos,
    ^si ton, ^si tes, il faut, il ne faut, il suffit, mieux vaut, le secret, ^recette, ^ingrédients,
    ^buvez, ^pour garder, ^pour éviter, ^tuto, ^vérifie*, ^contrôlez, ^nettoyez, ^rincez, ^purgez,
    ^si tu as, ^si vous avez, ^taillez, valent mieux, vaut mieux`),
    openTopic: splitList(`
    ^comment, ^pourquoi, ^conseils, ^astuces, ^mes conseils, ^mes astuces, ^les bienfaits,
    ^bienfaits, ^les avantages, ^l'importance, ^différence entre, ^la différence entre, ^que faire,
    ^guide, ^les erreurs, ^ce que j'ai appris, 3 conseils, 3 astuces, 3 façons, 3 choses, 3 étapes,
    3 raisons, 3 signes, 3 erreurs, 3 idées, 3 habitudes, 3 exercices, ^top 5,
    ^ce que vous devez savoir, ^ce qu'il faut savoir, ^tout savoir`),
    giveaway: splitList(`
    ^concours, jeu concours, grand concours, giveaway, à gagner$, ^à gagner, tirage au sort,
    tentez de gagner, ^gagnez, fais gagner, fait gagner, tombola`),
    hiring: splitList(`
    recrut*, embauche, embauchons, offre d'emploi, à pourvoir, poste en cdi, poste en cdd, votre cv,
    ton cv, cherche un apprenti, cherche une apprentie, cherchons un, cherchons une,
    rejoindre l'équipe, rejoindre notre équipe, recherche un apprenti*, recherche une apprenti*,
    recherchons, cherche apprenti*, *cherche serveu*, *cherche un serveur, *cherche une serveuse,
    *cherche vendeu*, *cherche un vendeur, *cherche une vendeuse, *cherche un cuisinier,
    *cherche un commis, *cherche une coiffeuse, *cherche un alternant, *cherche un stagiaire,
    débutant accepté, débutants acceptés, logé nourri, cdi 1h, cdd de, candidature*`),
    milestone: splitList(`
    notre anniversaire, 1 abonnés, 1k abonnés, 1 followers, 1k followers, fête ses 1, nos 1 ans,
    1 ans déjà, 1 an déjà, déjà 1 ans, 1 ans aujourd'hui, 1 an aujourd'hui, 1 ans que, 1 ans qu,
    1 an que, ans jour pour jour, on a gagné, j'ai gagné, remporté, médaille, finaliste*, lauréat*,
    diplômé*, obtenu mon, premier marathon, premier semi, premier 1 km, record personnel,
    eu les clés, signé le bail, le cap des, 1er prix, premier prix, sur le podium, permis obtenu,
    du 1er coup, du premier coup, compromis signé, acte signé, ^bravo à, ^félicitations,
    fait sa première, réussi son, réussi sa, réussi mon, 1ème commande, 1e commande, première vente,
    fête ses 1 ans, bougies aujourd'hui, été sélectionné*, ^naissance de`),
    introduction: splitList(`
    bienvenue à, rejoint l'équipe, rejoint notre équipe, nous rejoint, nouvelle recrue,
    notre nouvelle apprentie, notre nouvel apprenti, nouvelle collègue, nouveau collègue,
    ^dites bonjour à`),
    wishes: splitList(`
    ^joyeux, ^joyeuse*, ^bonne année, ^bonne fête, ^bonnes fêtes, ^bon week-end, ^bon dimanche,
    ^bon lundi, ^bonne semaine, ^belle semaine, ^bonne rentrée, ^bonnes vacances, ^meilleurs vœux,
    ^bonne saint, ^aïd, ^bon ramadan, vous souhait*`),
    thanks: splitList(`
    ^merci à, ^merci pour, ^merci aux, ^merci d'être, ^merci beaucoup, ^merci infiniment, ^merci$,
    grand merci, immense merci, énorme merci, ^mille mercis`),
    offer: splitList(`
    % sur, % de réduction, % de remise, ^1 %$, réduction, de remise, promo, promos, promotion,
    soldes, moitié prix, déstockage, braderie, vente flash, ventes privées, avec le code, 1 acheté*,
    offert, offerte, offerts, offertes, offre spéciale, offre découverte, offre de lancement,
    happy hour, livraison gratuite, essai gratuit*, cours gratuit, séance gratuite, au lieu de 1,
    black friday`),
    booking: splitList(`
    créneau*, disponibilités, dispos, désistement, réservations ouvertes,
    réservations sont ouvertes, agenda ouvert, agenda est ouvert, commandes ouvertes,
    commandes sont ouvertes, inscriptions ouvertes, inscriptions sont ouvertes, reste 1 places,
    reste des places, reste quelques places, places disponibles, mini séances, se libère,
    reste la semaine, reste 1 tables, reprise des cours, places dispo*, ^1 places en,
    reste 1 samedis, reste 1 dates`),
    event: splitList(`
    atelier, masterclass, webinaire, événement, pop up, marché de, marché des, au marché, salon du,
    foire, festival, portes ouvertes, porte ouverte, concert, soirée, dégustation, retraite yoga,
    stage, expo, exposition, vernissage, dédicace*, rencontre avec, club de lecture, cours de, live,
    karaoké, blind test, conférence, vide dressing, brocante, visite libre, stand, camion sera,
    retrouvez-nous, retrouvez-moi, tournoi, spectacle, gala`),
    launch: splitList(`
    ^nouveau, ^nouvelle, ^nouvel, ^nouveaux, ^nouvelles, nouveauté*, notre nouve*, mon nouve*,
    ma nouvelle, nos nouve*, la nouvelle collection, la nouvelle carte, lancement, je lance,
    on lance, lançons, enfin disponible*, enfin là, de retour, vient d'arriver, viennent d'arriver,
    sont arrivé*, est arrivé$, est arrivée$, arrivage, réassort, précommande*, est en ligne,
    à la carte, on ouvre, ^ouverture, sort le`),
    product: splitList(`
    à vendre, en vente, en stock, disponible en, disponibles en, carte cadeau, cartes cadeaux,
    bons cadeaux, sur commande, en boutique, sur etsy, je propose, nous proposons, on propose,
    plat du jour, menu du jour, menu du midi, menu de la semaine, pensez à commander,
    pensez à réserver, le kilo, dispo`),
    showcase: splitList(`
    avant après, transformation, relooking, enfin terminé*, enfin fini*, réalisation,
    pour une cliente, pour un client, dernière création, commande personnalisée, ^vendu, ^vendue,
    chantier terminé, terminé$, terminée$, refait en, refaite en, restauré*, rénové, rénovée,
    chambre d'enfant terminée, cuisine terminée, bain terminée, pose du jour, coupe du jour,
    sur mesure pour, refait de, refaite de, de travail pour`),
    behindTheScenes: splitList(`
    coulisses, envers du décor, en préparation, en cours de, une journée avec, je travaille sur,
    on travaille sur, ^préparation, ^en plein, ^en pleine, on prépare, je prépare, ^test de,
    making of, debout depuis, debout à, réveil à`),
  },
  idioms: splitList(`
    ne manquez pas, ne ratez pas, ne rate pas, à ne pas manquer, à ne pas rater, n'hésitez pas,
    n'hésite pas, n'oubliez pas, n'en reviens pas, la ferme, notre ferme, ma ferme, une ferme,
    bien ferme, plus ferme, yeux fermés, mort de rire, pleuré de joie, pleuré de rire,
    pleuré d'émotion, levain est mort, plante est morte, anti fatigue, pas compliqué, pas peur,
    casse-croûte, casse-tête, blanc cassé, crème brûlée, crèmes brûlées, pas à pas, premiers pas,
    par accident, rien que, perdu 1 kg, perdu 1kg, perdu 1 kilos, perdu 1 cm, pas plus,
    n'attendez pas, ne tardez pas, pas peu fière, pas peu fier, n'en reviens toujours pas,
    ne reste que, ne reste plus que, cheveux abîmés, pointes abîmées, café suspendu, à bout de bras,
    fermeture éclair, fermetures éclair, pas obligé de, pas obligés de, pas obligée de, t'inquiète,
    de votre fidélité, de votre confiance, de votre soutien`),
  pastMarkers: splitList(`
    hier, semaine dernière, samedi dernier, dimanche dernier, week-end dernier, an dernier, était,
    étais, étaient, avait, avais, il y a 1, m'a, m'ont, nous a, retour sur, souvenir, j'ai fait,
    j'ai eu, j'ai vu, j'ai reçu, j'ai testé, j'ai passé, j'ai quitté, j'ai commencé, j'ai oublié,
    j'ai trouvé, j'ai appris, j'ai décidé, j'ai couru, on a fait, on a eu, on a passé, on a testé,
    suis allé*, est venu*, sont venu*, a été, quelle soirée, une cliente a, un client a, on a mangé,
    on a visité, on a vu, on est allé*, j'ai mangé, j'ai visité`),
  titleCount: /^(?:(?:mes|nos|les|mon) )?(?:top )?\d+ (?:des )?/i,
  themes: {
    contact: splitList(`
    mp, dm, message*, mail, email, appelez, écrivez, écris, contact*, téléphone, whatsapp, lien,
    bio, réservez, réservation*, inscri*, commandez, site, cv, http*, www, com, fr`),
    comment: splitList(`
    commentaire*, commentez, commente, dites-moi, dites-nous, dis-moi, votez`),
    thanks: splitList(`
    merci*, remerci*, reconnaissan*`),
    apology: splitList(`
    désolé*, pardon, excus*, navré*`),
  },
  currencyWords: splitList(`
    1 euro*, 1 eur, 1 balles, 1 francs, 1 chf, 1 dollars, 1 centimes`),
  topicPatterns: [
    new RegExp(
      `% (?:de (?:réduction|remise) )?sur (?:tou(?:te)?s )?((?:les|nos|mes) ${NOUN_PHRASE})${PHRASE_END}`,
      'i',
    ),
    new RegExp(`^${NOUN_PHRASE} (?:est|sont) (?:enfin )?de retour`, 'i'),
  ],
  trendModifiers: splitList(`
    recette, recettes, idée, idées, astuces, conseils, facile, rapide, simple, meilleur, meilleure,
    maison, débutant, routine, tendance, tendances, inspiration, défi, journée, semaine, mondiale,
    saison, entretien, guide, printemps, été, automne, hiver`),
  ambiguousNicheTerms: splitList(`
    art, artiste, artisan, atelier, salon, livre, cuisine, boutique, maison, jardin, chat, chien,
    beauté, plantes, coach, mode, création`),
};
