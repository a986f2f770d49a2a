import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const showcase: IntentPatterns = {
  leadHooks: [
    'Et voilà le travail : {lead}',
    'Place au résultat : {lead}',
    'En images : {lead}',
    '~Tadam ! {lead}',
    'Il fallait que <je [te|vous] montre|nous [te|vous] montrions> ça : {lead}',
    'Petite fierté : {lead}',
    'Coup de projecteur : {lead}',
    'À regarder de près : {lead}',
    '{lead}. <Je ne m’en lasse|On ne s’en lasse> pas.',
    '{lead}. Ça méritait bien un post.',
    '{lead}. Le résultat parle de lui-même.',
    '{lead}. [Juge|Jugez] plutôt.',
    'Coup de cœur : {lead}',
    '{lead}. Mission accomplie.',
  ],
  standaloneHooks: [
    'En images : {topic}',
    'Et voilà le travail',
    'Place au résultat',
    'Ça méritait bien un post',
    'La fierté du jour',
  ],
  closings: {
    engage: ['Alors, [ton|votre] verdict ?', 'Quel détail [te|vous] plaît le plus ?'],
    soft_sell: [
      'Une envie, un projet ? [Écris|Écrivez]-<moi|nous>.',
      'Si ça [te|vous] donne des idées, parlons-en.',
    ],
    story: [
      '<J’espère|Nous espérons> que le résultat [te|vous] plaît.',
      'Alors, qu’en [penses-tu|pensez-vous] ?',
    ],
    teach: [
      'Envie de connaître les étapes ? [Demande|Demandez] en commentaire.',
      'Un résultat comme celui-ci se joue dans les détails.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour garder l’idée.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui aimerait voir ça.'],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    'Ça se fête : {lead}',
    'C’est officiel : {lead}',
    'Un cap est franchi : {lead}',
    'Quelle fierté : {lead}',
    'Ça y est : {lead}',
    'La bonne nouvelle du jour : {lead}',
    '{lead}. Quelle émotion.',
    '{lead}. Que de chemin parcouru.',
    '{lead}. Quelle joie.',
    'Belle nouvelle : {lead}',
    'À marquer d’une pierre blanche : {lead}',
    '{lead}. Et l’aventure continue.',
    'Grand moment : {lead}',
    '{lead}. <Je savoure|On savoure>.',
  ],
  standaloneHooks: [
    'Ça se fête',
    'Un cap est franchi',
    'Que de chemin parcouru',
    'Un moment à savourer',
  ],
  closings: {
    engage: [
      'Un petit mot en commentaire pour marquer le coup ?',
      'Les commentaires sont ouverts aux applaudissements.',
    ],
    soft_sell: [
      'Merci pour [ta|votre] confiance.',
      'Envie d’en savoir plus ? [Écris|Écrivez]-<moi|nous>.',
    ],
    story: ['Ça fait chaud au cœur.', 'De quoi garder le sourire un bon moment.'],
    teach: [
      'Si [tu construis|vous construisez] quelque chose, [tiens|tenez] bon : les petits pas finissent par compter.',
      'Les grands caps se franchissent à coups de journées ordinaires.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post en souvenir.'],
    share: [
      '[Partage|Partagez] ce post pour fêter ça avec <moi|nous>.',
      '[Partage|Partagez] la bonne nouvelle autour de [toi|vous].',
    ],
  },
  hashtags: [],
};

export const thanks: IntentPatterns = {
  leadHooks: [
    'Du fond du cœur : {lead}',
    'Il fallait que ce soit dit : {lead}',
    'On ne le dira jamais assez : {lead}',
    'Avant toute chose : {lead}',
    'Tout simplement : {lead}',
    '{lead}. Vraiment.',
    '{lead}. Ça compte énormément.',
    '{lead}. Ça fait chaud au cœur.',
    '{lead}. Ça méritait bien un post.',
    'Instant gratitude : {lead}',
    'Haut et fort : {lead}',
    'Sincèrement : {lead}',
    '{lead}. Quelle chance <j’ai|nous avons>.',
    'Le plus important d’abord : {lead}',
  ],
  standaloneHooks: [
    'Un immense merci',
    'Du fond du cœur',
    'Instant gratitude',
    'Ça fait chaud au cœur',
  ],
  closings: {
    engage: [
      'Et [toi|vous], à qui [as-tu|avez-vous] envie de dire merci ?',
      'Les commentaires sont ouverts aux mots doux.',
    ],
    soft_sell: [
      'C’est ce soutien qui <me|nous> permet de continuer.',
      'La suite arrive, et <j’espère|nous espérons> la vivre avec [toi|vous].',
    ],
    story: ['Ça <me|nous> touche beaucoup.', 'Ça donne de l’énergie pour la suite.'],
    teach: [
      'Un petit geste de soutien va souvent plus loin qu’on ne l’imagine.',
      'On avance toujours mieux à plusieurs.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post en souvenir.'],
    share: ['[Partage|Partagez] ce post si le cœur [t’|vous ]en dit.'],
  },
  hashtags: ['merci'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'Place aux présentations : {lead}',
    'Faisons connaissance : {lead}',
    'À l’honneur : {lead}',
    'Coup de projecteur : {lead}',
    'La vedette du jour : {lead}',
    'Sans plus attendre : {lead}',
    '~Roulement de tambour… {lead}',
    'C’est officiel : {lead}',
    'Belle nouvelle : {lead}',
    '{lead}. Quelle joie.',
    'Portrait : {lead}',
    'Un nom à retenir : {lead}',
    '{lead}. Ça méritait bien un post.',
    'Fin du suspense : {lead}',
  ],
  standaloneHooks: [
    'Place aux présentations',
    'Faisons connaissance',
    'La vedette du jour',
    'Un nom à retenir',
  ],
  closings: {
    engage: [
      'Un petit mot d’accueil en commentaire ?',
      '<Je compte|Nous comptons> sur [toi|vous] pour un accueil chaleureux.',
    ],
    soft_sell: [
      '[Viens|Venez] vite faire connaissance.',
      'Quelque chose <me|nous> dit que le courant va passer.',
    ],
    story: [
      '<J’avais|Nous avions> hâte de faire les présentations.',
      'Ce sont les posts que <je préfère|nous préférons> écrire.',
    ],
    teach: [
      'Une question pour briser la glace ? C’est en commentaire.',
      'Envie d’en savoir plus ? Il suffit de demander.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post en souvenir.'],
    share: ['[Partage|Partagez] ce post en guise de bienvenue.'],
  },
  hashtags: [],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    'Du fond du cœur : {lead}',
    'Avant toute chose : {lead}',
    'Où que [tu sois|vous soyez] : {lead}',
    'Tout simplement : {lead}',
    'Une pensée pour [toi|vous] : {lead}',
    'Le mot du jour : {lead}',
    'Avec le sourire : {lead}',
    'Chaleureusement : {lead}',
    'Une seule chose à dire : {lead}',
    'Si personne ne [te|vous] l’a encore dit : {lead}',
    '{lead}. [Profites-en|Profitez-en] bien.',
    '{lead}. [Savoure|Savourez] chaque instant.',
    '{lead}. [Prends soin de toi|Prenez soin de vous].',
    'Un petit mot en passant : {lead}',
  ],
  standaloneHooks: [
    'Une pensée pour [toi|vous]',
    'Un petit mot en passant',
    'Du fond du cœur',
    'Quelques mots doux',
  ],
  closings: {
    engage: [
      'Qu’[as-tu|avez-vous] prévu de beau ?',
      'Qu’est-ce qui [te|vous] ferait le plus plaisir ?',
    ],
    soft_sell: [
      'Merci pour [ta|votre] fidélité, et à très vite.',
      'C’est l’occasion rêvée de [te|vous] faire plaisir.',
    ],
    story: [
      'Quel que soit [ton|votre] programme, <j’espère|nous espérons> qu’il sera doux.',
      'C’est un bonheur de [t’|vous ]avoir ici.',
    ],
    teach: [
      'Le seul conseil du jour : ralentir et en profiter.',
      '[Garde|Gardez] quelques minutes rien que pour [toi|vous].',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour garder un sourire en réserve.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un à qui [tu penses|vous pensez].'],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'En coulisses : {lead}',
    'L’envers du décor : {lead}',
    'Ce qu’on ne voit pas d’habitude : {lead}',
    'Pendant ce temps-là : {lead}',
    'De l’autre côté de l’écran : {lead}',
    'Hors champ : {lead}',
    'Vu de l’intérieur : {lead}',
    'Un bout de <mon|notre> quotidien : {lead}',
    '{lead}. Ça fait partie du métier.',
    '{lead}. Bienvenue dans <mon|notre> quotidien.',
    '<Je lève|On lève> le rideau : {lead}',
    'Le métier, le vrai : {lead}',
    'Sur le vif : {lead}',
    'En plein travail : {lead}',
  ],
  standaloneHooks: [
    'Bienvenue en coulisses',
    'L’envers du décor',
    'Ce qu’on ne voit pas d’habitude',
    'De l’autre côté de l’écran',
  ],
  closings: {
    engage: [
      '[Tu imaginais|Vous imaginiez] ça comme ça ?',
      'Quelle autre étape [aimerais-tu|aimeriez-vous] voir ?',
    ],
    soft_sell: [
      'C’est ce soin-là qu’on retrouve dans tout ce que <je fais|nous faisons>.',
      'Envie de voir le résultat ? [Écris|Écrivez]-<moi|nous>.',
    ],
    story: [
      'Ces moments se voient rarement, et pourtant tout part de là.',
      'Ce n’est pas toujours spectaculaire, mais c’est là que tout se joue.',
    ],
    teach: [
      'Un bon résultat doit beaucoup aux étapes que personne ne voit.',
      'Une étape [t’|vous ]intrigue ? [Pose ta|Posez votre] question en commentaire.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post si [tu aimes|vous aimez] les coulisses.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui aime voir comment les choses se font.'],
  },
  hashtags: ['coulisses'],
};
