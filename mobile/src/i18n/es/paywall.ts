import type { Catalog } from '../en';

export const paywall: Catalog['paywall'] = {
  title: 'Hookline Premium',
  pitch: 'Publica cuanto quieras, donde esté tu público.',
  restriction: {
    postsGenerated: 'Ya usaste los 3 posts gratis de hoy.\nTu idea está guardada.',
    reelsExported: 'Ya usaste las 3 exportaciones gratis de hoy. Tu reel está guardado.',
    shadowbanChecks: 'Ya usaste la revisión gratis de hoy. Tus hashtags siguen ahí.',
    network: 'La versión gratis incluye tus 3 redes principales. Premium, las 9.',
    premiumTool: 'Esta herramienta es parte de Premium.',
    autopilotPosts: 'Autopilot gratis mantiene 3 posts programados a la vez, y ya tienes 3.',
    autopilotWeek: 'Autopilot gratis programa 3 posts. Premium llena los 7 días.',
  },
  freeAlternative: {
    dailyLimit: 'El límite gratuito se reinicia a medianoche.',
    network: '¿Sigues con la versión gratis? Puedes cambiar tus redes principales en Ajustes.',
  },
  benefit: {
    posts: 'Posts y reels ilimitados',
    autopilot: 'Autopilot de 7 días',
    networks: 'Las 9 redes',
    tools: 'Todas las herramientas',
  },
  period: { year: 'Anual', month: 'Mensual' },
  price: { year: '{{price}} / año', month: '{{price}} / mes' },
  saving: 'Ahorra {{percent}}%',
  purchase: 'Obtener Premium',
  restore: 'Restaurar',
  unavailable: 'No se puede conectar con la tienda. Revisa tu conexión.',
  outcome: {
    purchased: 'Ya tienes Premium',
    restored: 'Premium restaurado',
    pending:
      'Tu compra está pendiente de aprobación. Premium se activará en cuanto la tienda la confirme.',
    failed: 'No se completó la compra. Vuelve a intentarlo.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene una suscripción activa.',
    restoreFailed: 'No se pudieron comprobar tus compras. Vuelve a intentarlo.',
  },
  renewal: 'Se renueva automáticamente. Cancela\u00a0cuando\u00a0quieras.',
  terms: {
    link: 'Condiciones',
    title: 'Condiciones de la suscripción',
    payment: 'El cobro se hace en tu cuenta de la tienda al confirmar la compra.',
    renewal:
      'La suscripción se renueva por el mismo periodo, salvo que la canceles al menos 24 horas antes de que termine.',
    cancellation:
      'Cancela desde los ajustes de suscripciones de tu tienda. Premium dura hasta el final del periodo pagado y conservas todos tus posts.',
  },
};
