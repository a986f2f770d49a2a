import type { Angle } from '../../../../domain/writing/nicheContent';

export const generalAngles: Angle[] = [
  {
    postType: 'engage',
    hook: 'Qu’est-ce qui [t’amène|vous amène] par ici ?',
    lines: [
      'Le bouche-à-oreille, une recherche ou le pur hasard ? <J’aimerais|Nous aimerions> beaucoup le savoir.',
      'Si c’est grâce à quelqu’un, cette personne mérite un merci.',
    ],
  },
  {
    postType: 'engage',
    hook: 'La question qu’on n’ose pas poser',
    lines: [
      '[Qu’as-tu|Qu’avez-vous] toujours voulu savoir sur <mon|notre> activité ?',
      'D’autres se demandent sûrement la même chose.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Les coulisses ou le résultat ?',
    lines: [
      '[Aimes-tu|Aimez-vous] suivre chaque étape, ou découvrir directement la fin ?',
      'La réponse <m’aidera|nous aidera> à choisir quoi montrer.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Avis de recherche : bonnes nouvelles',
    lines: [
      'Qu’est-ce qui s’est bien passé pour [toi|vous] ces derniers jours, même un tout petit rien ?',
      'Ce coup de fil enfin passé compte aussi.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Le métier dont on rêvait à huit ans',
    lines: [
      'Quel était le [tien|vôtre], et qu’en reste-t-il dans [tes|vos] journées ?',
      'Les virages imprévus font souvent les meilleures histoires.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Aujourd’hui, la journée compte 25 heures',
    lines: [
      'Interdit de travailler ou de faire le ménage pendant l’heure en plus. [Tu en fais|Vous en faites] quoi ?',
      'La sieste est une réponse valable.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Un conseil qui a vraiment servi',
    lines: [
      'Lequel [suis-tu|suivez-vous] encore des années après, et de qui venait-il ?',
      'Les dictons de famille sont admis.',
    ],
  },
  {
    postType: 'engage',
    hook: 'En musique ou en silence ?',
    lines: [
      'Quand une tâche demande toute [ton|votre] attention, qu’entend-on autour de [toi|vous] ?',
      'Les recommandations sont les bienvenues.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Faisons l’appel',
    lines: [
      'De quelle ville ou de quel village <me|nous> [lis-tu|lisez-vous] ?',
      '[Ajoute|Ajoutez] une expression qu’on ne comprend que là-bas.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Ce qui met en confiance',
    lines: [
      'Pour choisir un professionnel, [te fies-tu|vous fiez-vous] aux avis, à son travail ou au premier contact ?',
      'Un tout petit détail fait parfois pencher la balance.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Une demi-heure d’exposé, sans notes',
    lines: [
      'Sur quel sujet [pourrais-tu|pourriez-vous] tenir sans rien préparer ?',
      'Plus c’est inattendu, plus on a envie d’écouter.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Carnet, téléphone ou tout dans la tête ?',
    lines: [
      'On gère les choses à faire comme on peut. Quelle est [ta|votre] méthode ?',
      'Noter une tâche déjà faite pour le plaisir de la rayer est autorisé.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Pour obtenir une réponse utile du premier coup',
    lines: [
      'Dans une demande, [précise|précisez] ce qu’il [te|vous] faut, pour quel usage et pour quand.',
      'Ces quelques lignes épargnent des jours d’allers-retours.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Un bon avis raconte un détail',
    lines: [
      '« Parfait » fait plaisir, mais dire ce qu’on cherchait et comment ça s’est passé aide les autres.',
      'Deux phrases suffisent.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Deux prix se comparent à contenu égal',
    lines: [
      'Avant de trancher, [regarde|regardez] ce que chacun comprend, dans quel délai et ce qui reste en supplément.',
      'L’écart se cache souvent dans ce qui n’est pas écrit.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Un exemple vaut dix adjectifs',
    lines: [
      '« Simple » ne veut pas dire la même chose pour tout le monde. Une photo ou un lien évite les malentendus.',
      'Montrer ce qui ne plaît pas aide tout autant.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Une date importante se prépare à rebours',
    lines: [
      'On part du jour J, on retire la durée de chaque étape et on garde une marge pour l’imprévu.',
      'Ce qui dépend d’autres personnes passe en premier.',
    ],
  },
  {
    postType: 'teach',
    hook: 'La question à poser aux gens du métier',
    lines: [
      '« Quelle est l’erreur la plus fréquente au début ? » La réponse résume des années en une minute.',
      'Et presque tout le monde adore y répondre.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Pour apprendre, mieux vaut peu et souvent',
    lines: [
      'Un quart d’heure plusieurs fois par semaine rapporte en général plus qu’un rare après-midi entier.',
      '[Garde ton|Gardez votre] premier essai : il mesurera le chemin parcouru.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Les avis nuancés sont les plus instructifs',
    lines: [
      'Ceux à trois ou quatre étoiles détaillent souvent calmement le bon et le moins bon.',
      '[Regarde|Regardez] surtout les plus récents et ce qui revient.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Ce qui est convenu gagne à être écrit',
    lines: [
      'Après un accord de vive voix, un court message avec le quoi et le quand évite deux versions.',
      'Cela prend une minute et rassure tout le monde.',
    ],
  },
  {
    postType: 'story',
    hook: 'Ce qui paraît facile a pris du temps',
    lines: [
      'Derrière un geste sûr et rapide, il y a beaucoup d’essais lents et maladroits.',
      'La pratique a cette manie d’effacer ses propres traces.',
    ],
  },
  {
    postType: 'story',
    hook: 'Tout le monde a débuté un jour',
    lines: [
      'Même les plus chevronnés ont connu un premier matin et une question qu’ils n’osaient pas poser.',
      'S’en souvenir aide à mieux expliquer.',
    ],
  },
  {
    postType: 'story',
    hook: 'Le détail que presque personne ne verra',
    lines: [
      'On pourrait le laisser tel quel. Mais quand on l’a fait soi-même, on sait qu’il est là.',
      'L’amour du travail bien fait loge dans cette dernière vérification.',
    ],
  },
  {
    postType: 'story',
    hook: 'La plupart des journées ne se photographient pas',
    lines: [
      'On prépare, on range, on répond, on corrige, et on recommence.',
      'Tout ce qui mérite ensuite d’être montré vient de là.',
    ],
  },
  {
    postType: 'story',
    hook: 'Un merci peut sauver une semaine',
    lines: [
      'Il s’écrit en dix secondes, et la personne qui le reçoit le relit plusieurs fois.',
      'À celles et ceux qui prennent ce temps : cela compte énormément.',
    ],
  },
  {
    postType: 'story',
    hook: 'Les idées ignorent les horaires',
    lines: [
      'Elles se cachent tout l’après-midi et surgissent sous la douche ou au moment de dormir.',
      'Aller faire un tour est parfois le chemin le plus court.',
    ],
  },
  {
    postType: 'story',
    hook: 'Certaines leçons passent par une erreur',
    lines: [
      'On peut les lire cent fois, elles ne rentrent que le jour où il faut tout refaire.',
      'Avec le temps, cette collection s’appelle l’expérience.',
    ],
  },
  {
    postType: 'story',
    hook: '« Attends, je connais quelqu’un »',
    lines: [
      'Bien des projets vivent grâce à cette phrase, lancée entre le fromage et le dessert.',
      'Recommander, c’est prêter sa parole, et cela mérite qu’on en prenne soin.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Une question n’engage à rien',
    lines: [
      'Si quelque chose [t’intéresse|vous intéresse] ici, [écris|écrivez]-<moi|nous> et parlons-en.',
      'Un simple bonjour suffit pour commencer.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Les idées encore floues sont les bienvenues',
    lines: [
      'Inutile d’avoir tout décidé pour envoyer un message. [Dis|Dites]-<moi|nous> où [tu en es|vous en êtes].',
      'Le reste se précise souvent en discutant.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Est-ce la bonne porte ?',
    lines: [
      '[Explique|Expliquez]-<moi|nous> [ton|votre] besoin : <je|nous> [te|vous] <dirai|dirons> franchement si <je peux|nous pouvons> aider.',
      'Un message suffit pour en avoir le cœur net.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Un mot pour celles et ceux qui lisent en silence',
    lines: [
      'Merci d’être là. Le jour où [tu voudras|vous voudrez] en savoir plus, il suffira de <m’écrire|nous écrire>.',
      'Rien ne presse.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Tout ne tient pas dans une publication',
    lines: [
      'S’il [te|vous] manque un détail sur ce que <je fais|nous faisons>, [demande|demandez] sans hésiter.',
      'C’est un sujet dont <je parle|nous parlons> toujours volontiers.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Un projet pour les mois qui viennent ?',
    lines: [
      'Si <je peux|nous pouvons> y contribuer, c’est le bon moment pour en discuter.',
      'En s’y prenant tôt, on a toujours plus de choix.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Ce message toujours remis à demain',
    lines: [
      'Si [tu comptais|vous comptiez] <m’écrire|nous écrire>, voici un petit rappel amical.',
      'Deux lignes font déjà un bon début.',
    ],
  },
];
