import type { Catalog } from '../en';

export const paywall: Catalog['paywall'] = {
  title: 'Hookline Premium',
  pitch: 'Post zo vaak je wilt, waar je publiek ook zit.',
  restriction: {
    postsGenerated: 'Je 3 gratis posts van vandaag zijn op.\nJe idee is opgeslagen.',
    reelsExported: 'Je 3 gratis exports van vandaag zijn op.\nJe reel is opgeslagen.',
    shadowbanChecks: 'Je gratis check van vandaag is gebruikt. Je tags staan er nog.',
    network: 'Je 3 vaste netwerken zijn gratis. Met Premium krijg je ze alle 9.',
    premiumTool: 'Deze tool hoort bij Premium.',
    autopilotPosts: 'De gratis Autopilot plant 3 posts tegelijk en er staan er al 3 klaar.',
    autopilotWeek: 'De gratis Autopilot plant 3 posts. Premium vult alle 7 dagen.',
  },
  freeAlternative: {
    dailyLimit: 'Liever gratis? Na middernacht kun je weer verder.',
    network: 'Liever gratis? Je kunt je vaste netwerken wijzigen in Instellingen.',
  },
  benefit: {
    posts: 'Onbeperkt posts en reels',
    autopilot: 'Autopilot voor 7 dagen',
    networks: 'Alle 9 netwerken',
    tools: 'Alle tools',
  },
  period: { year: 'Jaarlijks', month: 'Maandelijks' },
  price: { year: '{{price}} / jaar', month: '{{price}} / maand' },
  saving: 'Bespaar {{percent}}%',
  purchase: 'Neem Premium',
  restore: 'Herstellen',
  unavailable: 'De store is nu niet bereikbaar. Controleer je verbinding.',
  outcome: {
    purchased: 'Welkom bij Premium',
    restored: 'Premium is hersteld',
    pending: 'Je aankoop wacht op goedkeuring. Premium start zodra de store die bevestigt.',
    failed: 'De aankoop is niet gelukt. Probeer het opnieuw.',
    nothingToRestore: 'Dit store-account heeft geen actief abonnement.',
    restoreFailed: 'Kan je aankopen niet controleren. Probeer het opnieuw.',
  },
  renewal: 'Wordt automatisch verlengd. Altijd\u00a0opzegbaar.',
  terms: {
    link: 'Voorwaarden',
    title: 'Voorwaarden',
    payment: 'Het bedrag wordt via je store-account afgerekend zodra je de aankoop bevestigt.',
    renewal:
      'Het abonnement wordt met dezelfde periode verlengd, tenzij je minstens 24 uur voor het einde opzegt.',
    cancellation:
      'Opzeggen doe je bij de abonnementen in je store. Premium loopt door tot het einde van de betaalde periode en je houdt al je posts.',
  },
};
