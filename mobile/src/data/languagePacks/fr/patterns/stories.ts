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
      '[Tu as|Vous avez] un projet du même genre ? [Écris|Écrivez]-<moi|nous>.',
      'Si ça [te|vous] donne des idées, parlons-en.',
    ],
    story: [
      'Voir tout prendre forme, c’est le moment que <je préfère|nous préférons>.',
      'C’est pour ce genre de résultat que <je fais|nous faisons> tout ça.',
    ],
    teach: [
      'Envie de connaître les étapes ? [Demande|Demandez] en commentaire.',
      'Un résultat comme celui-ci se joue dans les détails.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post dans [tes|vos] inspirations.',
      '[Enregistre|Enregistrez] ce post pour [ton|votre] prochain projet.',
    ],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui cherche l’inspiration.'],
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
    '~[Pince|Pincez]-<moi|nous> : {lead}',
    '{lead}. Quelle émotion.',
    '{lead}. Que de chemin parcouru.',
    '{lead}. <J’ai|Nous avons> encore du mal à y croire.',
    'Qui l’aurait cru ? {lead}',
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
      'Et [toi|vous], depuis quand [suis-tu|suivez-vous] l’aventure ?',
      'Et [toi|vous], quelle est [ta|votre] dernière victoire ?',
    ],
    soft_sell: [
      '[Tu viens|Vous venez] d’arriver ? C’est le moment idéal pour découvrir <mon|notre> univers.',
      'La suite s’écrit maintenant, et <j’espère|nous espérons> qu’elle se fera avec [toi|vous].',
    ],
    story: [
      'On passe si vite à la suite. Cette fois, <je prends|nous prenons> le temps d’en profiter.',
      'Ce sont ces moments-là qui récompensent tous les efforts.',
    ],
    teach: [
      'Si [tu construis|vous construisez] quelque chose, [tiens|tenez] bon : les petits pas finissent par compter.',
      'Les grands caps se franchissent à coups de journées ordinaires.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post en souvenir de ce moment.'],
    share: ['[Partage|Partagez] ce post pour fêter ça avec <moi|nous>.'],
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
    story: [
      'Ce sont les gens qui donnent du sens à tout ça.',
      'Rien de tout cela ne va de soi, et <je le sais|nous le savons>.',
    ],
    teach: [
      'Un petit geste de soutien va souvent plus loin qu’on ne l’imagine.',
      'On avance toujours mieux à plusieurs.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post pour les jours gris.'],
    share: ['[Partage|Partagez] ce post pour faire circuler les bonnes ondes.'],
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
    save: ['[Enregistre|Enregistrez] ce post pour retenir le prénom.'],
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
    save: ['[Enregistre|Enregistrez] ce post pour comparer avec le résultat.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui aime voir comment les choses se font.'],
  },
  hashtags: ['coulisses'],
};

export const anecdote: IntentPatterns = {
  leadHooks: [
    'Histoire vraie : {lead}',
    'Il faut que <je [te|vous] raconte|nous [te|vous] racontions> : {lead}',
    'Tranche de vie : {lead}',
    'C’est du vécu : {lead}',
    'Pour la petite histoire : {lead}',
    '<Je [te|vous] raconte|On [te|vous] raconte> : {lead}',
    'Entre nous : {lead}',
    'Arrêt sur image : {lead}',
    '{lead}. <J’y pense|Nous y pensons> encore.',
    '{lead}. Ça ne s’invente pas.',
    'Carnet de bord : {lead}',
    'Petit retour en arrière : {lead}',
    '{lead}. Ça méritait bien un post.',
    'Ça s’est passé comme ça : {lead}',
  ],
  standaloneHooks: [
    'Histoire vraie',
    'Tranche de vie',
    'C’est du vécu',
    'Ça mérite d’être raconté',
  ],
  closings: {
    engage: [
      'Ça [te|vous] rappelle quelque chose ? [Raconte|Racontez] en commentaire.',
      '[Tu as|Vous avez] une histoire du même genre ? À [ton|votre] tour.',
    ],
    soft_sell: [
      'C’est aussi ça, <mon|notre> quotidien. Pour découvrir le reste, [écris|écrivez]-<moi|nous>.',
      'La prochaine histoire s’écrira peut-être avec [toi|vous].',
    ],
    story: [
      '<Je ne suis|Nous ne sommes> pas près de l’oublier.',
      'Décidément, les jours se suivent et ne se ressemblent pas.',
    ],
    teach: [
      'Il y a des choses qu’on n’apprend qu’en les vivant.',
      'Et [toi|vous], qu’en [aurais-tu|auriez-vous] retenu ?',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post si cette histoire [te|vous] parle.'],
    share: ['[Partage|Partagez] ce post avec quelqu’un qui s’y reconnaîtra.'],
  },
  hashtags: [],
};

export const update: IntentPatterns = {
  leadHooks: [
    'Quoi de neuf ? {lead}',
    'De <mon|notre> côté : {lead}',
    'Entre nous : {lead}',
    'Le mot du jour : {lead}',
    'En quelques mots : {lead}',
    'Au fait : {lead}',
    'Carnet de bord : {lead}',
    'Quelques nouvelles : {lead}',
    '<Je [te|vous] raconte|On [te|vous] raconte> : {lead}',
    '<Je voulais|Nous voulions> [te|vous] le dire : {lead}',
    'L’actu du moment : {lead}',
    'Pour tout [te|vous] dire : {lead}',
    'Un mot en passant : {lead}',
    'À savoir : {lead}',
  ],
  standaloneHooks: [
    '{topic} : quelques nouvelles',
    'Quelques nouvelles d’ici',
    'Le mot du jour',
    'L’actu du moment',
    'Entre nous',
  ],
  closings: {
    engage: [
      'Un avis, une question ? Rendez-vous en commentaire.',
      'Ça [te|vous] parle ? [Dis|Dites]-le en commentaire.',
    ],
    soft_sell: [
      'Envie d’en savoir plus ? Un petit message suffit.',
      'Une question ? [Écris|Écrivez]-<moi|nous>.',
    ],
    story: [
      '<J’avais|Nous avions> envie de [t’|vous ]en parler.',
      'Merci de suivre tout ça avec <moi|nous>.',
    ],
    teach: [
      'Une question là-dessus ? [Pose|Posez]-la en commentaire.',
      '[Dis|Dites]-<moi|nous> quel point mérite d’être creusé.',
    ],
  },
  ctas: {
    save: [
      '[Enregistre|Enregistrez] ce post pour y revenir.',
      '[Enregistre|Enregistrez] ce post pour le garder sous la main.',
    ],
    share: ['[Partage|Partagez] ce post avec quelqu’un que ça peut intéresser.'],
  },
  hashtags: [],
};
