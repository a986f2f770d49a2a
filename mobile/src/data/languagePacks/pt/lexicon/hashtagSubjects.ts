import { splitList } from '../../splitList';

export const hashtagSubjects = splitList(`
  fermentação natural, pão de queijo, pão francês, pão de mel, croissant, focaccia, brioche, brigadeiro, bolo de pote, bolo de cenoura, bolo de aniversário, bolo de casamento, bolo caseiro, ovo de Páscoa, panetone, brownie, cookies, cupcake, pudim, chocolate, pistache, doce de leite,
  café especial, café coado, cappuccino, cold brew, matcha, brunch, café da manhã, pizza, feijoada, churrasco, moqueca, coxinha, salgados, tapioca, açaí, marmita, marmita fit, sushi, hambúrguer, frutos do mar, risoto, caipirinha, cerveja artesanal, chope, vinho, happy hour, sorvete,
  vegano, vegetariano, sem glúten, sem lactose, sem açúcar, proteína, air fryer, abelhas,
  agachamento, levantamento terra, glúteos, musculação, hipertrofia, hiit, mobilidade, alongamento, maratona, meia maratona, corrida, treino funcional, personal trainer, pilates, yin yoga, vinyasa, meditação, retiro de yoga, autocuidado, saúde mental, massagem, drenagem linfática, fisioterapia,
  morena iluminada, mechas, loiro, franja, cachos, progressiva, cronograma capilar, unhas de gel, alongamento de unhas, nail art, manicure, pedicure, extensão de cílios, cílios, sobrancelhas, limpeza de pele, skincare, retinol, protetor solar, maquiagem,
  vintage, linho, brechó, moda praia, brincos, pulseiras, semijoias, vestidos, cerâmica, canecas, velas, sabonetes, crochê, tricô, amigurumi, bordado, macramê, costura, marcenaria, aquarela, ilustração, mural, tatuagem, retrato,
  ensaio fotográfico, ensaio gestante, newborn, casamento, pôr do sol, trilha, cachoeira, camping, ciclismo, surf, mochilão,
  São Paulo, Rio de Janeiro, Belo Horizonte, Curitiba, Porto Alegre, Salvador, Recife, Fortaleza, Brasília, Florianópolis, Bahia, Paraty, Lisboa, Paris, Buenos Aires, Portugal, Itália, Japão, Chile,
  decoração, home office, costela de adão, suculentas, orquídeas, cactos, samambaia, jiboia, girassol, buquê, terrário, horta, compostagem,
  filhote, banho e tosa, adestramento, adoção, clube do livro, poesia, amamentação, maternidade, marca pessoal, marketing digital, redes sociais, produtividade, finanças pessoais, imposto de renda, financiamento,
  Natal, Páscoa, Carnaval, festa junina, Black Friday, Dia das Mães, Dia dos Pais, Dia dos Namorados, Dia das Crianças, feito à mão`);
