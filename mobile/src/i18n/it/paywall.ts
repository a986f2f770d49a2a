import type { Catalog } from '../en';

export const paywall: Catalog['paywall'] = {
  title: 'Hookline Premium',
  pitch: 'Pubblica quanto vuoi, ovunque sia il tuo pubblico.',
  restriction: {
    postsGenerated: 'Hai usato i 3 post gratuiti di oggi.\nLa tua idea è stata salvata.',
    reelsExported: 'Hai usato le 3 esportazioni gratuite di oggi. Il tuo reel è stato salvato.',
    shadowbanChecks: 'Hai usato la verifica gratuita di oggi. I tuoi hashtag sono ancora lì.',
    network:
      'La versione gratuita include i tuoi 3 social principali. Premium li sblocca tutti e 9.',
    premiumTool: 'Questo strumento fa parte di Premium.',
    autopilotPosts:
      'L’Autopilota gratuito programma 3 post alla volta e ne hai già 3 in calendario.',
    autopilotWeek: 'L’Autopilota gratuito programma 3 post. Premium riempie tutti e 7 i giorni.',
  },
  freeAlternative: {
    dailyLimit: 'Il limite gratuito si rinnova a mezzanotte.',
    network:
      'Resti con la versione gratuita? Puoi cambiare i social principali nelle Impostazioni.',
  },
  benefit: {
    posts: 'Post e reel illimitati',
    autopilot: 'Autopilota per 7 giorni',
    networks: 'Tutti e 9 i social',
    tools: 'Tutti gli strumenti',
  },
  period: { year: 'Annuale', month: 'Mensile' },
  price: { year: '{{price}} / anno', month: '{{price}} / mese' },
  saving: '−{{percent}}%',
  purchase: 'Passa a Premium',
  restore: 'Ripristina',
  unavailable: 'Lo store non è raggiungibile. Controlla la connessione.',
  outcome: {
    purchased: 'Premium è attivo',
    restored: 'Premium ripristinato',
    pending:
      'L’acquisto è in attesa di approvazione. Premium si attiva appena lo store lo conferma.',
    failed: 'L’acquisto non è andato a buon fine. Riprova.',
    nothingToRestore: 'Questo account dello store non ha abbonamenti attivi.',
    restoreFailed: 'Impossibile verificare gli acquisti. Riprova.',
  },
  renewal: 'Rinnovo automatico. Disdici\u00a0quando\u00a0vuoi.',
  terms: {
    link: 'Termini',
    title: 'Termini dell’abbonamento',
    payment: 'L’importo viene addebitato sul tuo account dello store alla conferma dell’acquisto.',
    renewal:
      'L’abbonamento si rinnova per lo stesso periodo, salvo disdetta almeno 24 ore prima della scadenza.',
    cancellation:
      'Puoi disdire dalle impostazioni degli abbonamenti dello store. Premium resta attivo fino alla fine del periodo pagato e conservi tutti i tuoi post.',
  },
};
