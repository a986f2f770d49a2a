import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Bon à savoir : {lead}',
    'À retenir : {lead}',
    '<Mon|Notre> conseil : {lead}',
    'On ne le dit pas assez : {lead}',
    '{lead}. Ça change tout.',
    '~{lead}. [Tu <me|nous> remercieras|Vous <me|nous> remercierez] plus tard.',
    'Le conseil du jour : {lead}',
    'On l’oublie souvent : {lead}',
    'À garder en tête : {lead}',
    'Retour aux bases : {lead}',
    'Le détail qui compte : {lead}',
    'Pense-bête : {lead}',
    'Parole de pro : {lead}',
    'Pour la prochaine fois : {lead}',
    'Simple et utile : {lead}',
  ],
  standaloneHooks: [
    '{topic} : ce qu’il faut savoir',
    'Le conseil du jour',
    'On ne le dit pas assez',
    'Le détail qui change tout',
    'Un conseil à garder sous le coude',
  ],
  closings: {
    engage: [
      '[Tu le savais|Vous le saviez] déjà, ou c’est une découverte ?',
      'Et [toi|vous], quelle est [ta|votre] méthode ?',
      'Qu’[ajouterais-tu|ajouteriez-vous] ? Les commentaires sont là pour ça.',
    ],
    soft_sell: [
      'Pour un conseil adapté à [ta|votre] situation, [écris|écrivez]-<moi|nous>.',
      'Besoin d’un coup de main ? <Je suis|Nous sommes> là pour ça.',
    ],
    story: [
      'C’est le genre de chose qu’on aimerait avoir su plus tôt.',
      'Si ça aide ne serait-ce qu’une personne, ce post aura fait son travail.',
    ],
    teach: [
      'Une fois qu’on le sait, ça devient un réflexe.',
      'Un point à éclaircir ? [Pose ta|Posez votre] question en commentaire.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour le jour où [tu en auras|vous en aurez] besoin.',
      '[Enregistre|Enregistrez] ce post pour l’avoir sous la main.',
      '[Enregistre|Enregistrez] ce post, il resservira.',
    ],
    share: [
      '[Partage|Partagez] ce post avec quelqu’un à qui ça servira.',
      'Un bon conseil, ça circule : [partage|partagez]-le.',
    ],
  },
  hashtags: [],
};

export const question: IntentPatterns = {
  leadHooks: [
    'Petite question : {lead}',
    '~Franchement : {lead}',
    '[Dis|Dites]-<moi|nous> : {lead}',
    'La question du jour : {lead}',
    'Simple curiosité : {lead}',
    'À [toi|vous] la parole : {lead}',
    'Entre nous : {lead}',
    'Sondage express : {lead}',
    '[Tu as|Vous avez] une seconde ? {lead}',
    '<J’ai|Nous avons> besoin de [ton|votre] avis : {lead}',
    'Vraie question : {lead}',
    'Sans trop réfléchir : {lead}',
    '<Je veux|On veut> savoir : {lead}',
    'La grande question : {lead}',
  ],
  standaloneHooks: [
    '{topic} : [ton|votre] avis ?',
    'La question du jour',
    '[Ton|Votre] avis compte',
    'À [toi|vous] la parole',
    'Sondage express',
  ],
  closings: {
    engage: [
      '[Réponds|Répondez] en commentaire, <je lis|on lit> tout.',
      'Les commentaires sont à [toi|vous], arguments bienvenus.',
      'Ici, il n’y a pas de mauvaise réponse.',
    ],
    soft_sell: [
      '[Ta|Votre] réponse <m’|nous >aidera à préparer la suite.',
      'Mieux <je [te|vous] connais|nous [te|vous] connaissons>, mieux <je peux|nous pouvons> [te|vous] faire plaisir.',
    ],
    story: [
      'La question <me|nous> trotte dans la tête, alors autant [te|vous] la poser.',
      'Lire vos réponses, c’est ce que <je préfère|nous préférons> ici.',
    ],
    teach: [
      '[Explique|Expliquez] aussi pourquoi : ça peut aider quelqu’un.',
      'C’est en comparant les réponses qu’on apprend le plus.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour revenir lire les réponses.',
      'Besoin d’y réfléchir ? [Enregistre|Enregistrez] ce post.',
    ],
    share: [
      '[Partage|Partagez] ce post avec quelqu’un qui a forcément un avis.',
      '[Partage|Partagez] ce post pour comparer vos réponses.',
    ],
  },
  hashtags: [],
};

export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    'À l’honneur : {topic}',
    'L’envie du moment : {topic}',
    'Coup de cœur : {topic}',
    '{topic} : on en parle ?',
    '{topic} : qui d’autre adore ?',
    'Arrêt sur image : {topic}',
    '{topic}, tout simplement',
    'Au programme : {topic}',
    '{topic} : ça méritait bien un post',
    'Dans <mon|notre> univers : {topic}',
    'L’inspiration du jour : {topic}',
    '{topic} : ça [te|vous] parle ?',
    'En ce moment : {topic}',
    'Une pause dans [ton|votre] fil : {topic}',
    '{topic}',
  ],
  closings: {
    engage: [
      'Qu’est-ce que ça [t’|vous ]évoque ? Un mot suffit en commentaire.',
      'Et [toi|vous] : un peu, beaucoup ou à la folie ?',
    ],
    soft_sell: [
      'Si c’est [ton|votre] truc, [tu es|vous êtes] au bon endroit. [Écris|Écrivez]-<moi|nous> pour en savoir plus.',
      'Ça [te|vous] fait envie ? Un petit message et on en parle.',
    ],
    story: [
      'Il y a des choses dont on ne se lasse pas. En voilà une.',
      'Les journées filent, alors <j’ai|nous avons> eu envie de <m’|nous >arrêter un instant là-dessus.',
    ],
    teach: [
      'Qu’[as-tu|avez-vous] toujours voulu savoir sur le sujet ? <Je réponds|Nous répondons> en commentaire.',
      '[Tu découvres|Vous découvrez] le sujet ? Aucune question n’est trop simple.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour plus tard.',
      '[Enregistre|Enregistrez] ce post pour garder l’idée.',
    ],
    share: ['[Partage|Partagez] ce post avec quelqu’un à qui ça plaira.'],
  },
  hashtags: [],
};

export const openTopic: IntentPatterns = {
  leadHooks: [
    'Parlons-en : {lead}',
    'On fait le point : {lead}',
    'On en discute ? {lead}',
    'À vos questions : {lead}',
    'Place à l’échange : {lead}',
    'La discussion est ouverte : {lead}',
    'À [toi|vous] la parole : {lead}',
    'Questions-réponses : {lead}',
    'Comparons nos idées : {lead}',
    '{lead}. On en parle ?',
    '{lead}. [Ton|Votre] avis ?',
    'Vaste sujet : {lead}',
    'Tour de table : {lead}',
    'Creusons ensemble : {lead}',
  ],
  standaloneHooks: [
    'Parlons-en',
    'À vos questions',
    'La discussion est ouverte',
    'Comparons nos idées',
  ],
  closings: {
    engage: [
      'Quelle est [ton|votre] expérience ? [Raconte|Racontez] en commentaire, <j’ajouterai mon|nous ajouterons notre> grain de sel.',
      'À [toi|vous] de commencer : qu’est-ce qui marche, et qu’est-ce qui coince encore ?',
    ],
    soft_sell: [
      'Chaque situation est différente. [Décris|Décrivez]-<moi|nous> la [tienne|vôtre] en message privé.',
      '[Dis|Dites]-<moi|nous> ce que [tu veux|vous voulez] savoir, la réponse sera sur mesure.',
    ],
    story: [
      '<Je pourrais|Nous pourrions> en parler pendant des heures. Par quoi on commence ?',
      'Le sujet <me|nous> tient à cœur, et <j’aimerais|nous aimerions> d’abord [t’|vous ]entendre.',
    ],
    teach: [
      'Qu’[aimerais-tu|aimeriez-vous] savoir en priorité ? <Je réponds|Nous répondons> en commentaire.',
      '[Dis|Dites]-<moi|nous> ce qui [te|vous] bloque, on décortique ça en commentaire.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour revenir lire les réponses.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui se pose la question.'],
  },
  hashtags: [],
};
