import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Bon à savoir : {lead}',
    'À retenir : {lead}',
    'Ça peut servir : {lead}',
    'À garder en tête : {lead}',
    'Pense-bête : {lead}',
    'À noter : {lead}',
    'Le mémo du jour : {lead}',
    'À garder sous le coude : {lead}',
    'Pour mémoire : {lead}',
    'Côté pratique : {lead}',
    'Si ça peut aider : {lead}',
    '[Prends|Prenez] note : {lead}',
    'L’essentiel en quelques mots : {lead}',
    'En pratique : {lead}',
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
      '<J’espère|Nous espérons> que ça [te|vous] sera utile.',
      'Voilà, [tu sais|vous savez] tout.',
    ],
    teach: [
      'Une question ? <Je réponds|Nous répondons> en commentaire.',
      '<J’espère|Nous espérons> que ça [te|vous] sera utile.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour le jour où [tu en auras|vous en aurez] besoin.',
      '[Enregistre|Enregistrez] ce post pour l’avoir sous la main.',
      '[Enregistre|Enregistrez] ce post, il resservira.',
    ],
    share: [
      '[Partage|Partagez] ce post avec quelqu’un que ça peut aider.',
      '[N’hésite|N’hésitez] pas à partager autour de [toi|vous].',
    ],
  },
  hashtags: [],
};

export const question: IntentPatterns = {
  leadHooks: [
    'Petite question : {lead}',
    '<Je me demandais|On se demandait> : {lead}',
    '[Dis|Dites]-<moi|nous> : {lead}',
    'La question du jour : {lead}',
    'Simple curiosité : {lead}',
    'À [toi|vous] la parole : {lead}',
    'Entre nous : {lead}',
    'Sondage express : {lead}',
    '[Tu as|Vous avez] une seconde ? {lead}',
    '<J’ai|Nous avons> besoin de [ton|votre] avis : {lead}',
    'Vraie question : {lead}',
    'Une question pour [toi|vous] : {lead}',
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
      '[Dis|Dites]-<moi|nous> tout en commentaire.',
      '<J’ai|On a> hâte de [te|vous] lire.',
    ],
    soft_sell: [
      '[Ta|Votre] réponse <m’|nous >aidera à préparer la suite.',
      '[Dis|Dites]-<moi|nous> tout en commentaire.',
    ],
    story: [
      '<J’ai|On a> hâte de [te|vous] lire.',
      '<Je [te|vous] lis|On [te|vous] lit> en commentaire.',
    ],
    teach: [
      '[Explique|Expliquez] aussi pourquoi : ça peut aider quelqu’un.',
      'C’est en comparant les réponses qu’on apprend le plus.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour retrouver les réponses.'],
    share: [
      '[Partage|Partagez] ce post avec quelqu’un qui aura son idée sur la question.',
      '[Partage|Partagez] la question autour de [toi|vous].',
    ],
  },
  hashtags: [],
};

export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    'À l’honneur : {topic}',
    'Zoom du jour : {topic}',
    'Coup de cœur : {topic}',
    '{topic} : on en parle ?',
    'Aujourd’hui : {topic}',
    'Arrêt sur image : {topic}',
    '{topic}, tout simplement',
    'Au programme : {topic}',
    '{topic} : ça méritait bien un post',
    'Dans <mon|notre> univers : {topic}',
    'L’inspiration du jour : {topic}',
    '{topic} : ça [te|vous] parle ?',
    'En ce moment : {topic}',
    'Le sujet du jour : {topic}',
    '{topic}',
  ],
  closings: {
    engage: [
      'Qu’est-ce que ça [t’|vous ]évoque ? Un mot suffit en commentaire.',
      '[Tu aimes|Vous aimez] ? [Dis|Dites]-le en commentaire.',
    ],
    soft_sell: [
      'Envie d’en savoir plus ? [Écris|Écrivez]-<moi|nous>.',
      'Ça [te|vous] fait envie ? Un petit message et on en parle.',
    ],
    story: ['Un aperçu de <mon|notre> quotidien.', 'Parfois, quelques mots suffisent.'],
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
