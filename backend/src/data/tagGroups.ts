import type { Language } from '../schemas/language.ts';
import type { TagListEntry } from '../schemas/tagList.ts';

interface TagGroup extends Omit<TagListEntry, 'tag'> {
  /** Separated by white space. A tag that several languages share is listed once. */
  tags: Record<Language, string>;
}

/**
 * Model-labelled advice: no network publishes such a list. It is conservative, so a word that a
 * business could use for its trade, its products or its town does not belong here.
 */
export const TAG_GROUPS: TagGroup[] = [
  {
    flag: 'banned',
    reason: 'engagement_bait',
    updatedAt: '2027-01-09',
    tags: {
      en: `followforfollow follow4follow followforfollowback follow4followback f4f like4like
        likeforlike likeforlikes like4likes likes4likes likesforlikes l4l like4follow
        likeforfollow follow4like followforlike comment4comment commentforcomment sub4sub
        subforsub share4share shareforshare spam4spam spamforspam shoutout4shoutout
        followtrain gaintrain teamfollowback tagsforlikes tags4likes`,
      es: 'siguemeytesigo síguemeytesigo likeporlike megustapormegusta sigoalinstante',
      pt: 'sigodevolta seguedevolta segueeusigo trocolikes trocodelikes chuvadelikes chuvadeseguidores',
      fr: 'abonnementcontreabonnement likepourlike followpourfollow suismoijetesuis',
      de: 'folgenfürfolgen likefürlike folgemirichfolgedir likegegenlike',
      it: 'seguimietiseguo seguimichetiseguo likeperlike ricambiolike ricambiofollow',
      nl: 'volgvoorvolg volgenvoorvolgen likevoorlike ikvolgterug',
    },
  },
  {
    flag: 'banned',
    reason: 'spam',
    updatedAt: '2027-01-09',
    tags: {
      en: 'buyfollowers buylikes freefollowers freelikes getfollowers cashappflip moneyflip',
      es: 'comprarseguidores seguidoresgratis likesgratis',
      pt: 'seguidoresgrátis comprarcurtidas curtidasgratis',
      fr: 'acheterdesabonnés acheterdesfollowers abonnésgratuits',
      de: 'followerkaufen likeskaufen gratisfollower',
      it: 'comprarefollower comprafollower followergratis',
      nl: 'volgerskopen likeskopen gratisvolgers',
    },
  },
  {
    flag: 'banned',
    reason: 'adult',
    updatedAt: '2027-01-09',
    tags: {
      en: 'porn porno pornstar sendnudes sexcam sexchat camgirl',
      es: 'pornografía videosporno',
      pt: 'pornografia mandanudes',
      fr: 'pornographie plancul',
      de: 'pornografie sextreffen',
      it: 'videoporno',
      nl: 'sexdate pornofilm',
    },
  },
  {
    flag: 'banned',
    reason: 'self_harm',
    updatedAt: '2027-01-09',
    tags: {
      en: 'proana promia thinspo thinspiration bonespo meanspo skinnytok',
      es: 'anaymia proanaymia',
      pt: 'borboletana proanabrasil',
      fr: 'proanafrance',
      de: 'proanadeutschland',
      it: 'proanaitalia',
      nl: 'proananederland',
    },
  },
  {
    flag: 'restricted',
    reason: 'engagement_bait',
    updatedAt: '2027-01-09',
    tags: {
      en: 'followme followback pleasefollow followmeplease likeback likeme instafollow instalike doubletap',
      es: 'sigueme sígueme siganme síganme dalelike',
      pt: 'sdv mesegue mesiga curteaí',
      fr: 'suivezmoi abonnetoi abonnezvous',
      de: 'folgemir folgtmir bittefolgen',
      it: 'seguimi seguitemi mettilike',
      nl: 'volgmij volgme volgterug',
    },
  },
  {
    flag: 'restricted',
    reason: 'spam',
    updatedAt: '2027-01-09',
    tags: {
      en: 'getrichquick makemoneyfast easymoney freemoney fastcash dmforpromo dmforshoutout',
      es: 'dinerofacil dinerofácil dinerorapido dinerorápido dinerogratis',
      pt: 'dinheirofacil dinheirofácil dinheirorapido dinheirorápido pixgratis',
      fr: 'argentfacile argentrapide argentgratuit',
      de: 'schnellesgeld schnellreichwerden gratisgeld',
      it: 'soldifacili soldiveloci soldigratis',
      nl: 'snelgeld snelrijk snelgeldverdienen',
    },
  },
  {
    flag: 'restricted',
    reason: 'adult',
    updatedAt: '2027-01-09',
    tags: {
      en: 'nsfw xxx sex nudes nudity naked onlyfans sugardaddy',
      es: 'sexo desnuda desnudos',
      pt: 'nudez safadeza',
      fr: 'sexe nudité',
      de: 'nackt nacktbilder',
      it: 'sesso nudità',
      nl: 'seks naakt',
    },
  },
  {
    flag: 'restricted',
    reason: 'self_harm',
    updatedAt: '2027-01-09',
    tags: {
      en: 'selfharm selfinjury suicide suicidal anorexia bulimia',
      es: 'autolesion autolesión suicidio',
      pt: 'automutilacao automutilação suicídio',
      fr: 'automutilation anorexie boulimie',
      de: 'selbstverletzung ritzen suizid selbstmord magersucht',
      it: 'autolesionismo anoressia',
      nl: 'zelfbeschadiging automutilatie zelfmoord',
    },
  },
  {
    flag: 'generic',
    reason: 'too_broad',
    updatedAt: '2027-01-09',
    tags: {
      en: `love reels reel explore explorepage fyp fypage fypシ foryou foryoupage
        viral viralvideo viralreels viralpost goviral trending trendingnow trend instagood
        instagram insta instadaily instamood instapic instaphoto instacool igers tiktok
        reelsinstagram reelitfeelit photooftheday picoftheday bestoftheday photo pic video post
        happy beautiful cute amazing awesome cool nice fun smile life me like likes follow
        followers mood vibes goodvibes`,
      es: 'amor parati feliz felicidad vida hermoso bonito sonrisa tendencia fotodeldia fotodeldía megusta',
      pt: 'paravoce paravocê pravoce pravocê explorar felicidade lindo sorriso fotododia bomdia viralizou',
      fr: 'amour pourtoi pourtoii bonheur heureux vie beau sourire tendance photodujour',
      de: 'liebe fürdich fuerdich glücklich glück leben schön spaß fotodestages bilddestages',
      it: 'amore perte neiperte felice felicità vita bello fotodelgiorno buongiorno virale',
      nl: 'liefde voorjou voorjoupagina blij geluk leven mooi leuk fotovandedag',
    },
  },
];
