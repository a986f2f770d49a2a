import type { Catalog } from '../en';

export const settings: Catalog['settings'] = {
  title: 'Réglages',
  section: {
    writing: 'Rédaction',
    planning: 'Planning',
    region: 'Région',
    data: 'Vos données',
    about: 'À propos',
  },
  field: {
    voiceSamples: 'Votre style',
    niche: 'Niche',
    networks: 'Réseaux principaux',
    weeklyGoal: 'Objectif hebdo',
    country: 'Pays',
  },
  sampleCount_one: '{{count}} légende',
  sampleCount_other: '{{count}} légendes',
  neutralVoice: 'Neutre',
  postingHours: 'Heures de publication',
  language: 'Langue',
  version: 'Hookline {{version}}',
  invalidEdit: { message: 'Impossible d’enregistrer en l’état.', discard: 'Abandonner' },
  subscription: {
    upgrade: 'Posts illimités, tous les réseaux, tous les outils',
    active: 'Actif · Gérer l’abonnement',
    manage: 'Gérer l’abonnement',
    openFailed: 'Impossible d’ouvrir la boutique.',
  },
  voice: {
    title: 'Ce que Hookline a retenu',
    neutral: 'Sans légende, Hookline adopte un ton chaleureux et neutre.',
    emojis: 'Utilise {{emojis}}',
    noEmojis: 'Sans émoji',
    casing: {
      sentence: 'Majuscules normales',
      lower: 'Tout en minuscules',
      upper: 'Tout en majuscules',
    },
    shortSentences: 'Phrases courtes',
    longSentences: 'Phrases longues',
    excited: 'Enjoué !',
    calm: 'Ton posé',
    person: { singular: 'Dit « je »', plural: 'Dit « nous »' },
    address: { informal: 'Tutoie', formal: 'Vouvoie' },
    greeting: 'Commence par « {{text}} »',
    signOff: 'Signe « {{text}} »',
  },
  business: {
    title: 'Votre activité',
    subtitle: 'Tout est facultatif. Hookline ajoute ces infos aux posts qui s’y prêtent.',
    link: {
      label: 'Lien',
      placeholder: 'votreboutique.fr',
      error: 'Saisissez une seule adresse web, comme votreboutique.fr.',
    },
    location: {
      label: 'Lieu',
      placeholder: 'Rue ou ville',
      error: '{{max}} caractères au maximum.',
    },
    signOff: {
      label: 'Signature',
      placeholder: 'À très vite !',
      error: '{{max}} caractères au maximum.',
    },
    hashtags: {
      label: 'Vos hashtags',
      placeholder: '#votreboutique #votreville',
      error: '{{max}} hashtags au maximum.',
    },
  },
  reminders: {
    title: 'Rappels',
    on: 'Activés',
    off: 'Désactivés',
    enable: 'Me rappeler de publier',
    leadTime: 'Quand',
    onTime: 'À l’heure prévue',
    minutesBefore: '{{minutes}} min avant',
  },
  backup: {
    title: 'Sauvegarder',
    description: 'Profil, posts et photos dans un seul fichier, sans les vidéos.',
    inProgress: 'Préparation de la sauvegarde…',
    failed: 'Sauvegarde impossible. Libérez de l’espace et réessayez.',
    tooLarge:
      'Une sauvegarde est limitée à 2 Go. Supprimez d’anciens posts avec photo et réessayez.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    subtitle:
      'Choisissez une sauvegarde Hookline. Vous verrez ce qu’elle ajoute avant toute modification.',
    chooseFile: 'Choisir un fichier',
    createdAt: 'Sauvegarde du {{date}}',
    newPosts: 'Posts à ajouter',
    updatedPosts: 'Posts à mettre à jour',
    photos: 'Photos à ajouter',
    note: 'Les posts plus récents sur ce téléphone restent intacts. Les sauvegardes ne contiennent pas de vidéos.',
    replaceProfile: 'Restaurer aussi le profil et les réglages',
    confirm: 'Restaurer',
    done: 'Sauvegarde restaurée',
    error: {
      wrongFile: 'Ce fichier n’est pas une sauvegarde Hookline.',
      truncated: 'Cette sauvegarde est incomplète. Téléchargez-la ou copiez-la de nouveau.',
      tooLarge: 'Ce fichier est trop lourd. Une sauvegarde fait 2 Go au plus.',
      newerVersion:
        'Cette sauvegarde vient d’une version plus récente. Mettez d’abord Hookline à jour.',
      corrupt: 'Cette sauvegarde est endommagée et ne peut pas être restaurée.',
      storage: 'Restauration impossible : rien n’a été modifié. Libérez de l’espace et réessayez.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    device:
      'Vos idées, posts, photos et vidéos restent sur ce téléphone. La rédaction et le sous-titrage s’y font aussi.',
    account: 'Pas de compte, pas de statistiques d’usage, pas d’identifiant publicitaire.',
    trends:
      'Pour charger les tendances et les dates clés, Hookline envoie uniquement le pays choisi à son serveur, qui n’enregistre aucune adresse IP.',
    purchases:
      'Votre boutique d’applications gère les paiements. Hookline ne voit jamais vos données bancaires.',
    backups:
      'Vos données sont exclues des sauvegardes iCloud et Google. Pour changer de téléphone, utilisez « Sauvegarder » dans les réglages.',
  },
  credits: {
    title: 'Crédits',
    trends: 'Données de tendances',
    holidays: 'Jours fériés',
    countries: 'Noms des pays',
    germanSpelling: 'Orthographe allemande',
    logos: 'Logos des réseaux',
    icons: 'Icônes',
  },
  deleteAll: {
    title: 'Supprimer toutes les données',
    question: 'Tout supprimer ?',
    message:
      'Votre profil, vos posts, vos projets de reels et vos rappels seront effacés de ce téléphone. Cette action est irréversible.',
    note: 'Les reels de votre galerie et votre abonnement sont conservés.',
    confirm: 'Tout supprimer',
  },
};
