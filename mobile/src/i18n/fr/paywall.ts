import type { Catalog } from '../en';

export const paywall: Catalog['paywall'] = {
  title: 'Hookline Premium',
  pitch: 'Publiez autant que vous voulez, partout où se trouve votre audience.',
  restriction: {
    postsGenerated: 'Vous avez utilisé vos 3 posts gratuits du jour. Votre idée est enregistrée.',
    reelsExported: 'Vous avez utilisé vos 3 exports gratuits du jour. Votre reel est enregistré.',
    shadowbanChecks: 'Vous avez utilisé votre test gratuit du jour. Vos hashtags sont conservés.',
    network: 'La version gratuite couvre vos 3 réseaux principaux. Premium débloque les 9.',
    premiumTool: 'Cet outil fait partie de Premium.',
    autopilotPosts:
      'L’Autopilote gratuit programme 3 posts à la fois, et vous en avez déjà 3 à venir.',
    autopilotWeek: 'L’Autopilote gratuit programme 3 posts. Premium remplit les 7 jours.',
  },
  freeAlternative: {
    dailyLimit: 'Le quota gratuit se renouvelle à minuit.',
    network:
      'Avec la version gratuite, vous pouvez changer de réseaux principaux dans les réglages.',
  },
  benefit: {
    posts: 'Posts et reels illimités',
    autopilot: 'Autopilote sur 7 jours',
    networks: 'Les 9 réseaux',
    tools: 'Tous les outils',
  },
  period: { year: 'Annuel', month: 'Mensuel' },
  price: { year: '{{price}} / an', month: '{{price}} / mois' },
  saving: '−{{percent}} %',
  purchase: 'Passer à Premium',
  restore: 'Restaurer',
  unavailable: 'La boutique est inaccessible pour le moment. Vérifiez votre connexion.',
  outcome: {
    purchased: 'Bienvenue dans Premium',
    restored: 'Premium restauré',
    pending:
      'Votre achat est en attente de validation. Premium démarre dès que la boutique le confirme.',
    failed: 'L’achat n’a pas abouti. Réessayez.',
    nothingToRestore: 'Ce compte n’a aucun abonnement actif.',
    restoreFailed: 'Impossible de vérifier vos achats. Réessayez.',
  },
  renewal: 'Renouvellement automatique. Résiliable à tout moment.',
  terms: {
    link: 'Conditions',
    title: 'Conditions d’abonnement',
    payment: 'Le compte de votre boutique d’applications est débité à la confirmation de l’achat.',
    renewal:
      'L’abonnement est renouvelé pour la même durée, sauf résiliation au moins 24 heures avant son terme.',
    cancellation:
      'Résiliez dans les réglages d’abonnement de votre boutique. Premium reste actif jusqu’à la fin de la période payée, et vous gardez tous vos posts.',
  },
};
