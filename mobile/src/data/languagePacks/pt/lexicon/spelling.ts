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
    /\Bari([oa]s?)(?![a-zà-ÿ])(?<=arios?|\bvarias|(?:\bdi|necess|culin|veterin|imobili|empres|solid|tempor|lumin|liter)arias?)/gi,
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
  [/\b(f)aca(?= (?:seu|sua|já|parte|isso|uma?|[oa]) )/gi, '$1aça'],
  [/\b((?:torta|bolo|suco|chá|vinagre) de) maca\b/gi, '$1 maçã'],
  [/ pratica\b(?<=\b(?:a|na|da|de|uma|sua|minha|nossa) pratica)/gi, ' prática'],
  [/\b(o|do|um|meu|seu|para|pra|de) bebe(?![a-zà-ÿ])/gi, '$1 bebê'],
  [/ matricula\b(?<=\b(?:a|de|da|na|sua|sem) matricula)/gi, ' matrícula'],
  [/\b(volta) as (?=aulas)/gi, '$1 às '],
  [/ pais\b(?<=\b(?:[dn]?o|pelo|outro|um) pais)/gi, ' país'],
  [/\b(fiquem?|fica|comida|café|(?:feit|pintad|bordad)[oa]s?) a (?=vontade|mão)/gi, '$1 à '],
  [/Natal(?<=\b(?:pr[eé][ -]|cidade |terra )Natal)/g, 'natal'],
  [/\bas vezes\b(?<!todas as vezes)/gi, 'às vezes'],
  [/(tem \d+ (?:anos?|meses)),? [eé] (?=castrad|vacinad|muito |super |dócil)/gi, '$1, é '],
  [
    / e (?=(?:dia de|hora de|noss[oa] últim[oa]|um ato|uma forma de|uma delícia|o segredo|a chave|a base d[eoa]|o melhor remédio)(?![a-zà-ÿ])(?! e )|(?:tudo|vida)$)/g,
    ' é ',
  ],
  // After a lone noun, "e" before an adjective is the verb.
  [
    /((?:^|[,.!] )(?:(?:[oa]|noss[oa]|meu|minha|seu|sua|ess[ea]) )?(?!rápid|prátic|simples|leve|lind|fácil|bo[ma]|gostos)[a-zà-ÿ]+(?: d[eoa] [a-zà-ÿ]+)?) e (?=(?:muito |super |tão )?(?:tóxic[oa]|bom|boa|ótim[oa]|ideal|perfeit[oa]|gratuit[oa]|grátis|obrigatóri[oa]|fácil|difícil|simples|únic[oa]|perigos[oa]|limitad[oa]|incrível|lind[oa]|diferente)(?![a-zà-ÿ]))/gi,
    '$1 é ',
  ],
  [/(\bnão [eé] [^,.!?]+), e /gi, '$1, é '],
  [/(\bnão [eé] sobre [^,.!?]+) e (?=sobre )/gi, '$1, é '],
  [
    / e (?<=(?:\b(?:não|qual|quem|também|como|o que|quase sempre|geralmente|normalmente)|(?:^|[,.!?:] |\b(?:mas|que|porque) )(?:isso|ess[ea]|este|agora|o segredo|a verdade|a ideia|a dica|o ideal|o importante|o melhor|o problema|a meta)) e )(?!(?:aquilo|eu|você|sempre|quando|onde) )/gi,
    ' é ',
  ],
  [
    / e (?<=(?:^|[,.!] |\bque )(?:hoje|amanhã|ela|ele|você|aqui) e )(?!(?:amanhã|depois|sempre|eu|ela|ele|você|segunda|terça|quarta|quinta|sexta|sábado|domingo|seu|sua)(?![a-zà-ÿ]))/gi,
    ' é ',
  ],
  [
    /\be (?=(?:só (?:[a-z]+[aei]r)|hoje$|importante|essencial|fundamental|normal|possível|preciso [a-z]+r|melhor (?:que|do que)|mais importante|por nossa conta|por conta da casa|feit[oa] (?:com|de|à|a))(?![a-zà-ÿ]))/g,
    'é ',
  ],
  [/^e (?=hoje|amanhã|oficial|com (?:muit|grande|imens|profund|pesar|tristeza))/gi, 'é '],
  [
    /\b(e)sta(?= (?:em|n[oa]|de|com|sem|muito|mais|tão|tudo|bem|aqui|quase|fora|disponível|(?:incrível|linda)(?! [a-z]{2})|lindo|doente|(?:abert|fechad|esgotad|chei|pront|lotad|sec|cancelad|suspens|confirmad)[oa]|[a-z]+[aei]ndo)(?![a-zà-ÿ]))/gi,
    '$1stá',
  ],
  [/ esta(?<=\b(?:já|não|você|ela|ele|quem) esta)(?![a-zà-ÿ]| semana)/gi, ' está'],
  [/\b(d)a (?=(?:pr[ao]|para|certo|tempo|vontade de|uma?) )/gi, '$1á '],
  [/\b(não|me|te|que) da(?![a-zà-ÿ])/gi, '$1 dá'],
  [
    /\bas (?=\d{1,2}(?: ?h|:\d\d| da (?:manhã|tarde|noite)))(?<!(?:[à-ÿ]|(?:até|após|desde|entre|para|pra) )as )/g,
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
  [/^(p)orque /gi, '$1or que '],
];

const PUNCTUATION_REPAIRS: Replacement[] = [
  // The options after a question are a question too.
  [
    /(\? (?!cham|me |lig|mand|vem |venha|reserv|peça|coment)(?:[a-zà-ÿ]+,? ){1,3}ou(?: [a-zà-ÿ]+){1,3})$/gi,
    '$1?',
  ],
  [/(\dh?|\d reais) (?=(?:só )?restam \d|frete grátis|\d\d? (?:vagas|unidades))/g, '$1, '],
  [/(às \d\d?h(?:\d\d)?) (?=(?:sexta|sábados?|domingos?) (?:das \d|\d|fechad))/g, '$1, '],
  [/(\d) ?qto?s\b/g, '$1 quartos'],
  [
    /^(agenda (?:d[eo] \S+ )?aberta) (?!para|desde|ness|nest|ess|est[ae] |apenas|somente|amanhã|hoje|novamente)(?=[a-zà-ÿ]{4}[^,.!?]*R\$)/gi,
    '$1: ',
  ],
  [/ p (?=[a-zà-ÿ]{4}|[oa]s? )(?<!(?:tamanhos?|tam|[dn]o) p )/gi, ' para '],
  [
    /(\d:\d\d|\dh(?:\d\d)?|\d reais) (?=vamos |vai ter |te(?:nho|mos) \d|não precisa |[oa] [a-zà-ÿ]+ (?:es)?tá )(?<=(?:[^\s,.]+ ){5})/g,
    '$1, ',
  ],
  [/(\d) ?m2\b/g, '$1 m²'],
  [
    / (?=\d+ (?:quartos?|dormitórios|suítes?|banheiros?|m²))(?<=[a-zà-ÿ]{4} |² )(?<!(?:inclui|desde|quase|apenas|possui) )/g,
    ', ',
  ],
  [/ (R\$|\d vaga)(?<=(?:m²|banheiros?|quartos|suítes?) (?:R\$|\d vaga))/gi, ', $1'],
  [/ mas (?<=[a-zà-ÿ]{2} mas )/g, ', mas '],
  [/\bp\/ ?/gi, 'para '],
  [/\bc\/ ?/gi, 'com '],
  [/ s\/ ?/gi, ' sem '],
  [/\br\$ ?(?=\d)/gi, 'R$$ '],
  [
    /(\$ \d+(?:[.,]\d+)*) (?=(?!(?:a|o|e|ou|em|de|n[oa]|por|com|para|pra|até|mais|se|cada) )(?:[a-zà-ÿ]+ ){1,3}R\$)/g,
    '$1, ',
  ],
  [/\b(segunda|terça|quarta|quinta|sexta) feira/gi, '$1-feira'],
  [
    /\b((?:bem|boas)(?= (?:vind[oa]s?|estar)\b)|erva(?= doce)|pronto(?= socorro)|seguro(?= desemprego)|couve(?= flor\b)|vira(?= lata)|recém(?= nascid)|matéria(?= prima)) /gi,
    '$1-',
  ],
  [/\b(ao|do) meio dia\b/gi, '$1 meio-dia'],
  [/\b(p)r[eé] (venda|treino)\b/gi, '$1ré-$2'],
  [/\b(p)[oó]s (parto|treino)\b/gi, '$1ós-$2'],
  [/,? \b(?:k{3,}|(?:rs){2,}|(?:ha){2,})\b/g, ''],
  [
    /(\$ \d[\d.,]*(?<![.,])|\d reais(?: cada)?) (?=inclui|vagas|máximo|material|(?<!cada )entrega|retirada n|envio pa?ra todo)/g,
    '$1, ',
  ],
  [
    /(\d(?:h(?:\d\d)?|:\d\d| ?(?:ml|k?g|cm)| (?:unidades|pessoas|noites|fatias|fotos(?: editadas)?))|\btam(?:anho)? \w\w?) (?=R\$|\d+ reais|\d+,\d0\b)/g,
    '$1, ',
  ],
  // A unit price takes "por" after a noun, but not after a verb or a preposition.
  [
    / (?=(?:R\$ [\d,]+|\d+ reais|\d+,\d0) (?:cada|a unidade|a fatia|a dúzia|o kg|o quilo|o cento|o pote)\b)(?<=[a-zà-ÿ]{4} )(?<!(?:[oie]u|[ae]m|i|mos|[aei]r|ndo|ava|\b(?:cust|pag|pagu|ganh|val|fic|cobr|receb|lev|rend|gast|economiz|cobrad)[aeo]s?|apenas|somente|desde|para|quase|está|estão|será|serão|agora|mais|menos|preço|valor) )/g,
    ' por ',
  ],
  // A time joins its date with "às", unless it starts a range or is a duration.
  [
    /,? (?=(?:[6-9]|1\d|2[0-3])h(?:\d\d)?\b(?! ?[-–/]| (?:às?|as?|até|de|por) ))(?<=(?:\d\/\d\d|dia \d\d?|amanhã|segunda|terça|quarta|quinta|sexta|sábado|domingo),? )/gi,
    ' às ',
  ],
  [/^((?:qual|o que) vocês? prefere(?:m)?),? (?!para |pra |de |n[oa] )(?=[^,:?]+ ou )/gi, '$1: '],
  [/^((?:conheçam?|ess[ea] é) [oa] (?!noss|meu |minha )[a-zà-ÿ]+) (?=noss|meu |minha )/gi, '$1, '],
  [/^(gente|pessoal|galera|meninas) (?!d[eoa] |que |boa )/gi, '$1, '],
];

export const spelling: Spelling = {
  abbreviations: splitList(
    'aprox, apto, av, dr, dra, ex, obs, pág, prof, profa, r, sr, sra, tel, vs, máx, mín, jan, fev, abr, jun, jul, ago, nov',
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
  phraseRepairs: [...SUFFIX_REPAIRS, ...HOMOGRAPH_REPAIRS, ...PUNCTUATION_REPAIRS],
  capitalizedWords: properNouns,
  capitalizedSuffixes: [],
  namePatterns: [
    / [pmg](?![a-zà-ÿ])(?<=\b(?:tam|tamanhos?|do)(?: [pmg],?| e| ao)* .)/g,
    /\b(?:black friday|outubro rosa|novembro azul|setembro amarelo|são (?:Paulo|João|José|Luís)|belo horizonte|porto alegre|minas gerais|santa catarina|nova york|buenos aires|papai noel|vila (?:madalena|Mariana)|campos(?= do jordão)|jordão|ouro preto|cabo frio|ribeirão preto|chapada(?= Diamantina| dos Veadeiros)|rio grande|rio(?= de janeiro))(?![a-zà-ÿ])/g,
    /(?:janeiro|sul)\b(?<=Rio (?:de|Grande do) \w+)/g,
    /\b(?:mães|pais|namorados|crianças|mulher)\b(?<=[Dd]ia d(?:as?|os) [a-zà-ÿ]+)/g,
    /dia(?= d(?:as?|os) (?:Mães|Pais|Namorados|Crianças|Mulher))/g,
    / (?<=(?:^[Cc]onheçam? [oa]|^[Ee]ss[ea] é [oa]) )[a-zà-ÿ]+(?=, (?:noss|meu|minha))/g,
    /\bdra?(?=\.? [A-Z])/g,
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
