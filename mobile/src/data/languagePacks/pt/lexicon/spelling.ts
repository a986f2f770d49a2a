import { foldText } from '../../../../domain/text/fold';
import type { Replacement, Spelling } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';
import { accentedWords, properNouns } from './words';

const PREAMBLES = [
  '(?:(?:escrev[ae]|faz|faça|fazer|cri[ae]r?|preciso de|quero) )?(?:uma? )?(?:post|legenda|texto) (?:sobre|falando (?:que|sobre|d[eoa])|(?:para|pra) (?:anunciar|avisar|divulgar|falar)(?: que| sobre)?|(?:dizendo|anunciando|avisando|divulgando)(?: que)?) ',
  '(?:quero )?(?:avisar|dizer|falar|lembrar|contar|anunciar|comunicar) (?:(?:a?os|pros|pras|as|às|pro|o|a|pra) (?:clientes|seguidores|pessoal|galera|alun[oa]s) )?que ',
  '(?:quero )?(?:anunciar|divulgar|falar sobre) ',
  '(?:dica|pergunta|enquete|aviso|lembrete|comunicado|importante|atenção)(?: importante| rápid[oa]| do dia| de ouro)?\\s*[:,!–-]\\s+',
  '(?:boa notícia|notícia boa)\\s*[:,!–-]+\\s*',
  '(?:então gente|aff+|seguinte),? ',
];

// `(?![a-zà-ÿ])` ends a word, because `\b` treats an accented letter as a boundary.
const SUFFIX_REPAIRS: Replacement[] = [
  [/\Bcao(?![a-zà-ÿ])(?<!(?:bal|vul|fal|fura|maca|fa)cao(?<!satisfacao))/gi, 'ção'],
  [/\Bcoes(?![a-zà-ÿ])(?<!(?:bal|vul|fal|fura|maca)coes)/gi, 'ções'],
  [/ao(s?)(?![a-zà-ÿ])(?<=[a-zç]aos?)(?<!\bcaos)/gi, 'ão$1'],
  [/oes(?![a-zà-ÿ])(?<=[a-zç]oes)(?<!shoes)/gi, 'ões'],
  [
    /\Bari([oa]s?)(?![a-zà-ÿ])(?<=(?<!cas)arios?|\bvarias|(?:\bdi|necess|culin|veterin|imobili|empres|solid|tempor|lumin|liter)arias?)/gi,
    'ári$1',
  ],
  [/\Bave(l|is)(?![a-zà-ÿ])(?<!(?:tr|casc)avel)/gi, 'áve$1'],
  [/\Bive(l|is)(?![a-zà-ÿ])/g, 'íve$1'],
  [/\Bencia(s?)(?![a-zà-ÿ])(?<!(?:ger|difer|influ|viv|evid)encia)/gi, 'ência$1'],
];

/**
 * Words that take an accent in only one of their meanings. A literal followed by a lookbehind is
 * several times faster than a leading alternation, which is tried at every index.
 */
const HOMOGRAPH_REPAIRS: Replacement[] = [
  [/(^| )n (?=[a-zà-ÿ])/g, '$1não '],
  [/\b(de|em|até) marco\b/g, '$1 março'],
  [/ tras\b(?<=\b(?:pra|para|por|de) tras)/gi, ' trás'],
  [/ la(?![a-zà-ÿ])(?<=\b(?:passa|corre|vai|vamos|por|até|bora|estar|sei) la)/gi, ' lá'],
  [/\b(f)aca(?= (?:seu|sua|parte) )/gi, '$1aça'],
  [/\b((?:torta|bolo|suco|chá|vinagre) de) maca\b/gi, '$1 maçã'],
  [/ pratica\b(?<=\b(?:a|na|da|de|uma|sua|minha|nossa) pratica)/gi, ' prática'],
  [/((?:^| )(?:o|do|um|meu|seu|para|pra|de)) bebe(?![a-zà-ÿ])/gi, '$1 bebê'],
  [/ matricula\b(?<=\b(?:a|de|da|na|sua|sem) matricula)/gi, ' matrícula'],
  [/\b(volta) as (?=aulas)/gi, '$1 às '],
  [/ pais\b(?<=\b(?:[dn]?o|pelo|outro|um) pais)/gi, ' país'],
  [/\b(fiquem?|fica|comida|café|(?:feit|pintad|bordad)[oa]s?) a (?=vontade|mão)/gi, '$1 à '],
  [/Natal(?<=\b(?:pr[eé][ -]|cidade |terra )Natal)/g, 'natal'],
  [/\bas vezes\b(?<!todas as vezes)/gi, 'às vezes'],
  [
    / e (?<=(?:\b(?:não|qual|quem|também|como|o que|quase sempre|geralmente|normalmente|o importante|o ideal|o segredo)|(?:^|[,.!?:] |\b(?:mas|que|porque) )(?:isso|ess[ea]|este|agora|a verdade|a ideia|a dica|o melhor|o problema|a meta)) e )(?!(?:aquilo|eu|você|sempre|quando|onde) )/gi,
    ' é ',
  ],
  [/^e (?=hoje|amanhã|oficial|com (?:muit|grande|imens|profund|pesar|tristeza))/gi, 'é '],
  [
    /\b(e)sta(?= (?:em|n[oa]|de|com|sem|muito|mais|tão|tudo|bem|aqui|quase|fora|disponível|(?:incrível|linda)(?! [a-z]{2})|lindo|doente|(?:abert|fechad|esgotad|chei|pront|lotad|sec|cancelad|suspens|confirmad)[oa]|[a-z]+[aei]ndo)(?![a-zà-ÿ]))/gi,
    '$1stá',
  ],
  [/ esta(?<=\b(?:já|não|você|ela|ele|quem) esta)(?![a-zà-ÿ]| semana)/gi, ' está'],
  [/((?:^| )d)a (?=(?:pr[ao]|para|certo|tempo|vontade de|uma?) )/gi, '$1á '],
  [/\b(não|me|te) da(?![a-zà-ÿ])/gi, '$1 dá'],
  [
    /\bas (?=\d{1,2}(?: ?h|:\d\d| da (?:manhã|tarde|noite)))(?<!(?:[à-ÿ]|(?:até|após|desde|entre|para|pra) )as )/gi,
    'às ',
  ],
  [/(\bdas \d{1,2}h?) as (?=\d)/g, '$1 às '],

  [
    / a (?=noite|tarde)(?<=\b(?:hoje|amanhã|ontem|segunda|terça|quarta|quinta|sexta|sábado|domingo|de (?:manhã|dia|tarde) ou) a )/gi,
    ' à ',
  ],
  [/ a (?=(?:venda|disposição)(?![a-zà-ÿ])(?! d[eoa]))/g, ' à '],
  [/ a vista\b(?<=(?:\d|%|desconto) a vista)/g, ' à vista'],
  [/\b(n)os (?=somos|estamos|temos|vamos|fazemos)/gi, '$1ós '],
  [/ nos(?=[,.!?]|$)(?<=\b(?:para|pra|de|por|todos|entre) nos)/gi, ' nós'],
];

const SHORTHAND_REPAIRS: Replacement[] = [
  [/(\d) ?qto?s\b/g, '$1 quartos'],
  [/ p (?=[a-zà-ÿ]{4}|[oa]s? )(?<!(?:tamanhos?|tam|[dn]o) p )/g, ' para '],
  [/\b([2-9]|\d{2,3}) ?min\b(?:\.(?= [a-z]))?/g, '$1 minutos'],
  [/(\d) ?m2\b/g, '$1 m²'],
  [/\bp\/ ?/gi, 'para '],
  [/\bc\/ ?/gi, 'com '],
  [/ s\/ ?/gi, ' sem '],
  [/\br\$ ?(?=\d)/gi, 'R$$ '],
  [/\b(segunda|terça|quarta|quinta|sexta) feira/gi, '$1-feira'],
  [
    /\b((?:bem|boas)(?= (?:vind[oa]s?|estar)\b)|erva(?= doce)|pronto(?= socorro)|seguro(?= desemprego)|couve(?= flor\b)|vira(?= lata)|recém(?= nascid)|matéria(?= prima)) /gi,
    '$1-',
  ],
  [/\b(ao|do) meio dia\b/gi, '$1 meio-dia'],
  [/\b(p)r[eé] (venda|treino)\b/gi, '$1ré-$2'],
  [/\b(p)[oó]s (parto|treino)\b/gi, '$1ós-$2'],
  // Laughter between two words marks a sentence boundary.
  [
    /(?<=[a-zà-ÿ\d]),? (?:k{3,}|(?:rs){2,}|(?:ha){2,}) (?!(?:e|mas|que|porque) )(?=[a-zà-ÿ])/g,
    '. ',
  ],
  [/,? \b(?:k{3,}|(?:rs){2,}|(?:ha){2,})\b/g, ''],
  [/ mas (?<=[a-zà-ÿ\d] mas )(?<!\b(?:e|d?as|de|com|tenho|temos) mas )/g, ', mas '],
];

export const spelling: Spelling = {
  abbreviations: splitList(
    'aprox, apto, av, dr, dra, ex, obs, pág, prof, profa, r, sr, sra, tel, vs, máx, mín, jan, fev, abr, jun, jul, ago, nov, art, arts, inc, cód, ref, tam, qtd, unid, cap, vol, ed, sta, sto, pça',
  ),
  hasOrdinalPeriod: false,
  wordRepairs: {
    ...Object.fromEntries([...accentedWords, ...properNouns].map(word => [foldText(word), word])),
    vc: 'você',
    vcs: 'vocês',
    q: 'que',
    pq: 'porque',
    oq: 'o que',
    tb: 'também',
    tbm: 'também',
    hj: 'hoje',
    amnh: 'amanhã',
    agr: 'agora',
    dps: 'depois',
    mt: 'muito',
    mto: 'muito',
    mta: 'muita',
    td: 'tudo',
    tds: 'todos',
    qdo: 'quando',
    qnd: 'quando',
    qto: 'quanto',
    qq: 'qualquer',
    msm: 'mesmo',
    cmg: 'comigo',
    ngm: 'ninguém',
    gnt: 'gente',
    ñ: 'não',
    naum: 'não',
    eh: 'é',
    ta: 'tá',
    to: 'tô',
    pfv: 'por favor',
    pfvr: 'por favor',
    fds: 'fim de semana',
    msg: 'mensagem',
    niver: 'aniversário',
    qm: 'quem',
    mts: 'muitos',
    mtos: 'muitos',
    mtas: 'muitas',
    nd: 'nada',
    ctz: 'certeza',
    sdds: 'saudades',
    vlw: 'valeu',
    bjs: 'beijos',
    zap: 'WhatsApp',
    wpp: 'WhatsApp',
    whats: 'WhatsApp',
    insta: 'Instagram',
    concerteza: 'com certeza',
    derrepente: 'de repente',
    apartir: 'a partir',
    porisso: 'por isso',
    denovo: 'de novo',
  },
  phraseRepairs: [...SUFFIX_REPAIRS, ...HOMOGRAPH_REPAIRS, ...SHORTHAND_REPAIRS],
  capitalizedWords: properNouns,
  capitalizedSuffixes: [],
  namePatterns: [
    / [pmg](?![a-zà-ÿ])(?<=\b(?:tam\.?|tamanhos?|do)(?: [pmg],?| e| ao)* .)/g,
    /\b(?:black friday|outubro rosa|novembro azul|setembro amarelo|são (?:Paulo|João|José|Luís)|belo horizonte|porto alegre|minas gerais|santa catarina|nova york|buenos aires|papai noel|vila (?:madalena|Mariana)|campos(?= do jordão)|jordão|ouro preto|cabo frio|ribeirão preto|chapada(?= Diamantina| dos Veadeiros)|rio grande|rio(?= de janeiro))(?![a-zà-ÿ])/g,
    /(?:janeiro|sul)\b(?<=Rio (?:de|Grande do) \w+)/g,
    /\b(?:mães|pais|namorados|crianças|mulher)\b(?<=[Dd]ia d(?:as?|os) [a-zà-ÿ]+)/g,
    /dia(?= d(?:as?|os) (?:Mães|Pais|Namorados|Crianças|Mulher))/g,
    / (?<=(?:^[Cc]onheçam? [oa]|^[Ee]ss[ea] é [oa]) )[a-zà-ÿ]+(?=, (?:noss|meu|minha))/g,
    /\bdra?(?=\.? [A-Z])/g,
    / (?<=\b(?:[Ss]ra?|[Dd]ra?)\. )(?!d[aeo]s? )[a-zà-ÿ]{3,}/g,
    / (?<=\b[Dd]ona )(?:rosa|graça|clara|vitória|glória|socorro|margarida|flor|cida|neide)\b/g,
    / (?<=me chamo )[a-zà-ÿ]{3,}/g,
    /\b(?:rua|avenida) (?!(?:d[eoa]s?|com|por|até|dia|às) )[a-zà-ÿ]+(?=,? \d)/g,
  ],
  preamble: new RegExp(`^(?:${PREAMBLES.join('|')})`, 'i'),
  fragmentRewrites: [
    [
      /^fechad[oa]s? (?=hoje|amanhã|segunda|terça|quarta|quinta|sexta|sábado|domingo|n[oa] |ness|nest|dia )/,
      'não <abro|abrimos> ',
    ],
  ],
  questionMarks: ['', '?'],
  exclamationMarks: ['', '!'],
  colon: ':',
  capitalizesAfterColon: false,
};
