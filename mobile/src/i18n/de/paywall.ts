import type { Catalog } from '../en';

export const paywall: Catalog['paywall'] = {
  title: 'Hookline Premium',
  pitch: 'Poste, so oft du willst – überall, wo deine Zielgruppe ist.',
  restriction: {
    postsGenerated: 'Deine 3 Gratis-Posts für heute sind aufgebraucht. Deine Idee ist gespeichert.',
    reelsExported: 'Deine 3 Gratis-Exporte für heute sind aufgebraucht. Dein Reel ist gespeichert.',
    shadowbanChecks: 'Dein Gratis-Check für heute ist aufgebraucht. Deine Hashtags sind noch da.',
    network: 'Deine 3 Hauptnetzwerke sind gratis. Mit Premium bekommst du alle 9.',
    premiumTool: 'Dieses Tool gehört zu Premium.',
    autopilotPosts:
      'Der Gratis-Autopilot plant höchstens 3 Posts im Voraus. Bei dir stehen schon 3 an.',
    autopilotWeek: 'Der Gratis-Autopilot plant 3 Posts. Premium füllt alle 7 Tage.',
  },
  freeAlternative: {
    dailyLimit: 'Lieber gratis? Um Mitternacht geht es weiter.',
    network: 'Lieber gratis? Deine Hauptnetzwerke kannst du in den Einstellungen ändern.',
  },
  benefit: {
    posts: 'Posts und Reels ohne Limit',
    autopilot: 'Autopilot für 7 Tage',
    networks: 'Alle 9 Netzwerke',
    tools: 'Alle Tools',
  },
  period: { year: 'Jährlich', month: 'Monatlich' },
  price: { year: '{{price}} / Jahr', month: '{{price}} / Monat' },
  saving: 'Spare {{percent}} %',
  purchase: 'Premium abonnieren',
  restore: 'Wiederherstellen',
  unavailable: 'Der Store ist gerade nicht erreichbar. Prüfe deine Verbindung.',
  outcome: {
    purchased: 'Willkommen bei Premium',
    restored: 'Premium wiederhergestellt',
    pending: 'Dein Kauf wartet auf Freigabe. Premium startet, sobald der Store ihn bestätigt.',
    failed: 'Der Kauf hat nicht geklappt. Bitte versuch es erneut.',
    nothingToRestore: 'Dieses Store-Konto hat kein aktives Abo.',
    restoreFailed: 'Deine Käufe ließen sich nicht prüfen. Bitte versuch es erneut.',
  },
  renewal: 'Verlängert sich automatisch. Jederzeit kündbar.',
  terms: {
    link: 'Bedingungen',
    title: 'Abo-Bedingungen',
    payment: 'Dein Store-Konto wird belastet, sobald du den Kauf bestätigst.',
    renewal:
      'Das Abo verlängert sich um denselben Zeitraum, wenn du nicht mindestens 24 Stunden vor Ablauf kündigst.',
    cancellation:
      'Kündigen kannst du in den Abo-Einstellungen deines Stores. Premium läuft bis zum Ende des bezahlten Zeitraums, und du behältst alle deine Posts.',
  },
};
