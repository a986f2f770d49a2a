import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Bonne nouvelle : {lead}',
  'C’est officiel : {lead}',
  '~Psst… {lead}',
  '{lead}. [Fais|Faites] passer le mot.',
  '~{lead}. Oui, oui.',
  'Ça devrait [te|vous] plaire : {lead}',
  'À ne pas manquer : {lead}',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when} : {what}',
    'Bon plan : {lead}',
    '~Alerte bon plan : {lead}',
    '{lead}. [Tu as|Vous avez] bien lu.',
    '{lead}. C’est le moment d’en profiter.',
    '{lead}. [Profites-en|Profitez-en] !',
    '[Tu hésitais|Vous hésitiez] encore ? {lead}',
    '~Il [te|vous] fallait une excuse ? {lead}',
    '[Tu attendais|Vous attendiez] le bon moment ? {lead}',
    'Une occasion à saisir : {lead}',
  ],
  standaloneHooks: [
    '{topic} : c’est le moment',
    'Une occasion à saisir',
    'C’est le moment d’en profiter',
    'Le bon plan du moment',
    '[Ton|Votre] budget va apprécier',
  ],
  closings: {
    engage: [
      'Qui attendait ça avec impatience ?',
      'Alors, ça [te|vous] tente ? [Dis|Dites]-le en commentaire.',
      'Qui [vas-tu|allez-vous] prévenir en premier ?',
    ],
    soft_sell: [
      'Si l’idée [te|vous] trotte dans la tête depuis un moment, voilà l’occasion.',
      'Une hésitation ? [Écris|Écrivez]-<moi|nous>, <je [te|vous] conseille|on [te|vous] conseille> avec plaisir.',
    ],
    story: [
      'C’est <ma|notre> façon de [te|vous] dire merci d’être là.',
      '<J’avais|Nous avions> envie de [te|vous] gâter un peu, alors voilà.',
    ],
    teach: [
      'Un doute sur les conditions ? [Pose ta|Posez votre] question en commentaire.',
      'Pour savoir ce qui est compris dans l’offre, un message suffit.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour ne pas passer à côté.',
      '[Enregistre|Enregistrez] ce post pour garder l’offre sous la main.',
    ],
    share: [
      '[Partage|Partagez] ce post avec quelqu’un qui aime les bonnes affaires.',
      'Un bon plan, ça se partage : [envoie|envoyez]-le à [tes|vos] proches.',
    ],
  },
  hashtags: ['bonplan'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{lead}. Bonne chance !',
    'Et si c’était [ton|votre] jour de chance ? {lead}',
    '[Tente ta|Tentez votre] chance : {lead}',
    'À [toi|vous] de jouer : {lead}',
    '{lead}. On croise les doigts pour [toi|vous].',
    'Envie de gagner ? {lead}',
    'C’est parti : {lead}',
  ],
  standaloneHooks: [
    '[Tente ta|Tentez votre] chance',
    'À [toi|vous] de jouer',
    'Et si c’était [ton|votre] jour de chance ?',
    'C’est l’heure du concours',
  ],
  closings: {
    engage: ['Qui tente sa chance ?', 'Qui croise déjà les doigts ?'],
    soft_sell: [
      'Il faut bien que quelqu’un gagne, alors pourquoi pas [toi|vous] ?',
      'En attendant le résultat, [viens|venez] découvrir le reste de <mon|notre> univers.',
    ],
    story: [
      'C’est <ma|notre> façon de [te|vous] dire merci d’être là.',
      '<J’ai|Nous avons> déjà hâte d’annoncer le résultat.',
    ],
    teach: [
      'Une question sur les règles ? [Pose|Posez]-la en commentaire.',
      '[Relis|Relisez] bien les conditions pour que [ta|votre] participation compte.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour penser à participer.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui adorerait gagner.'],
  },
  hashtags: ['jeuconcours'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when} : {what}',
    '~Roulement de tambour… {lead}',
    'Avis aux curieux : {lead}',
    'La bonne nouvelle du jour : {lead}',
    '{lead}. <J’avais|Nous avions> hâte de [te|vous] le dire.',
    'À découvrir : {lead}',
    '[Tu connais|Vous connaissez] la nouvelle ? {lead}',
    'Ça y est : {lead}',
    'Impossible de garder ça pour <moi|nous> : {lead}',
  ],
  standaloneHooks: [
    'À découvrir : {topic}',
    'Zoom sur la nouveauté : {topic}',
    'Il y a du nouveau par ici',
    'Fin du suspense',
    'Ce n’est plus un secret',
    '<J’ai|Nous avons> une annonce à faire',
  ],
  closings: {
    engage: [
      'Alors, qu’en [dis-tu|dites-vous] ?',
      'Qui a hâte de découvrir ça ?',
      '[Ta|Votre] première impression ? <Je veux|On veut> tout savoir en commentaire.',
    ],
    soft_sell: [
      'Ça [te|vous] fait de l’œil ? [Écris|Écrivez]-<moi|nous> pour en savoir plus.',
      'Si ça [te|vous] tente, un petit message suffit.',
    ],
    story: [
      '<J’espère|Nous espérons> que ça [te|vous] plaira.',
      'Il ne manque plus qu’une chose : [ton|votre] avis.',
    ],
    teach: [
      'Envie de connaître les détails ? [Pose tes|Posez vos] questions en commentaire.',
      'Pour savoir si c’est fait pour [toi|vous], [demande|demandez]-<moi|nous> conseil.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour ne pas l’oublier.',
      '[Enregistre|Enregistrez] ce post pour y penser.',
    ],
    share: [
      '[Partage|Partagez] ce post avec quelqu’un qui va adorer.',
      '[Partage|Partagez] la nouvelle autour de [toi|vous].',
    ],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    '{when} : {what}',
    'À vos agendas : {lead}',
    'Au programme : {lead}',
    'À ne pas manquer : {lead}',
    'Ça approche : {lead}',
    'Rien de prévu ? {lead}',
    '{lead}. On s’y retrouve ?',
    '{lead}. [Tu viens|Vous venez] ?',
    '{lead}. [Note|Notez] bien la date.',
    '{lead}. [Fais|Faites] passer le mot.',
    '[Réserve|Réservez] la date : {lead}',
    '{lead}. Il ne manque plus que [toi|vous].',
    'Le prochain rendez-vous : {lead}',
    '{lead}. <J’ai|On a> déjà hâte.',
    'Une date à entourer : {lead}',
    '{lead}. <Je compte|On compte> sur [toi|vous].',
  ],
  standaloneHooks: [
    'Au programme : {topic}',
    'À vos agendas',
    'Une date à entourer',
    'On s’y retrouve ?',
    'Il ne manque plus que [toi|vous]',
  ],
  closings: {
    engage: [
      'Qui sera de la partie ?',
      'Avec qui [viendrais-tu|viendriez-vous] ?',
      '[Tu en es|Vous en êtes] ? [Fais|Faites] signe en commentaire.',
    ],
    soft_sell: [
      'Ce sera un plaisir de [t’y|vous y] voir.',
      'Envie de venir ? [Écris|Écrivez]-<moi|nous> pour les détails pratiques.',
    ],
    story: ['<J’espère|Nous espérons> [t’y|vous y] voir.', 'Au plaisir de [t’y|vous y] retrouver.'],
    teach: [
      'C’est une première pour [toi|vous] ? [Demande|Demandez]-<moi|nous> comment ça se passe.',
      'Une question avant le jour J ? [Pose|Posez]-la en commentaire.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour avoir les infos le moment venu.',
      '[Enregistre|Enregistrez] ce post pour retenir la date.',
    ],
    share: [
      '[Partage|Partagez] ce post avec la personne qui [t’|vous ]accompagnera.',
      '[Partage|Partagez] ce post avec quelqu’un qui ne doit pas rater ça.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    '{when} : {what}',
    'À vos agendas : {lead}',
    '~Psst… {lead}',
    'Envie de réserver ? {lead}',
    'Côté planning : {lead}',
    '{lead}. Ça [te|vous] tente ?',
    '{lead}. C’est le moment.',
    '{lead}. [Fais|Faites] passer le mot.',
    '[Tu attendais|Vous attendiez] le bon moment ? {lead}',
    'À saisir : {lead}',
    'Ça tombe bien : {lead}',
    '{lead}. À qui le tour ?',
    '{lead}. [Penses|Pensez]-y dès maintenant.',
    'Bonne nouvelle : {lead}',
    '{lead}. On cale ça ?',
  ],
  standaloneHooks: [
    'C’est le moment de réserver',
    'Le point sur le planning',
    'À vos agendas',
    'On cale une date ?',
  ],
  closings: {
    engage: ['Qui attendait ça ?', 'Ça [t’|vous ]intéresse ? [Fais|Faites] signe en commentaire.'],
    soft_sell: [
      'Un petit message et on organise ça ensemble.',
      'Pour réserver, [écris|écrivez]-<moi|nous>.',
    ],
    story: [
      'Voir le planning se remplir de vos noms, c’est toujours un plaisir.',
      '<J’ai|Nous avons> hâte de savoir qui sera au rendez-vous.',
    ],
    teach: [
      'C’est une première ? [Demande|Demandez]-<moi|nous> comment ça se passe.',
      'Le bon réflexe : s’y prendre tôt.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour penser à réserver.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un que ça peut intéresser.'],
  },
  hashtags: [],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    'Et si c’était [toi|vous] ? {lead}',
    'Envie de changement ? {lead}',
    'L’équipe va s’agrandir : {lead}',
    'Avis aux talents : {lead}',
    'Avis de recherche : {lead}',
    '{lead}. [Fais|Faites] passer le mot.',
    '{lead}. Ça [te|vous] parle ?',
    '{lead}. Pourquoi pas [toi|vous] ?',
    'Une place à prendre : {lead}',
    'Emploi : {lead}',
    'Envie d’un nouveau défi ? {lead}',
    'C’est officiel : {lead}',
    'À vos CV : {lead}',
    '[Rejoins|Rejoignez] l’aventure : {lead}',
  ],
  standaloneHooks: [
    'Et si on travaillait ensemble ?',
    'L’équipe va s’agrandir',
    'Une place à prendre',
    'À vos CV',
  ],
  closings: {
    engage: [
      'Un nom [te|vous] vient en tête ?',
      'Une question sur le poste ? [Pose|Posez]-la en commentaire.',
    ],
    soft_sell: [
      '[Tu te reconnais|Vous vous reconnaissez] ? [Écris|Écrivez]-<moi|nous>, faisons connaissance.',
      'Dans le doute, [lance-toi|lancez-vous] : tout commence par une discussion.',
    ],
    story: [
      'Chaque arrivée écrit un nouveau chapitre de l’aventure.',
      '<J’ai|Nous avons> hâte de rencontrer la personne qui écrira la suite avec <moi|nous>.',
    ],
    teach: [
      'Un conseil : quelques lignes sincères valent mieux qu’une lettre type.',
      'Pour savoir à quoi ressemble une journée ici, il suffit de demander.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour préparer [ta|votre] candidature.'],
    share: [
      '[Partage|Partagez] cette annonce : la bonne personne est peut-être dans [tes|vos] contacts.',
    ],
  },
  hashtags: ['recrutement', 'emploi'],
};

export const product: IntentPatterns = {
  leadHooks: [
    '{lead}. Ça [te|vous] tente ?',
    '{lead}. Ça [te|vous] dit ?',
    'À découvrir : {lead}',
    'Ça devrait [te|vous] plaire : {lead}',
    '~Psst… {lead}',
    '<Ma|Notre> suggestion : {lead}',
    'Une idée pour [toi|vous] : {lead}',
    '{lead}. [Penses|Pensez]-y.',
    'En ce moment : {lead}',
    'Ça vaut le coup d’œil : {lead}',
    '{lead}. Avis aux amateurs.',
    '~{lead}. <Je dis ça, je dis rien|On dit ça, on dit rien>.',
    'Coup de projecteur : {lead}',
    '{lead}. Et si c’était pour [toi|vous] ?',
    'À l’honneur : {lead}',
  ],
  standaloneHooks: [
    'À découvrir : {topic}',
    'Ça devrait [te|vous] plaire',
    'Ça vaut le coup d’œil',
    'À ajouter à [ta|votre] liste',
    '<Ma|Notre> suggestion du moment',
  ],
  closings: {
    engage: [
      'Alors, qu’en [dis-tu|dites-vous] ?',
      'Ça [t’|vous ]intéresse ? [Dis|Dites]-le en commentaire.',
    ],
    soft_sell: [
      'Envie d’en savoir plus ? Un petit message suffit.',
      'Une envie, une question ? [Écris|Écrivez]-<moi|nous>.',
    ],
    story: [
      '<J’espère|Nous espérons> que ça [te|vous] plaira.',
      'Si ça [te|vous] tente, [fais|faites]-<moi|nous> signe.',
    ],
    teach: [
      'Pour savoir si c’est fait pour [toi|vous], [demande|demandez]-<moi|nous> conseil.',
      'Une question avant de [te|vous] décider ? [Pose|Posez]-la en commentaire.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour le retrouver au bon moment.',
      '[Enregistre|Enregistrez] ce post pour garder l’info sous la main.',
    ],
    share: ['[Partage|Partagez] ce post avec quelqu’un à qui ça plairait.'],
  },
  hashtags: [],
};
