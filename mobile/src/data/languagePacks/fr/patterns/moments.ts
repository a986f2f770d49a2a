import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Ça se fête
hook: Un grand moment pour <moi|nous>
hook: <J’ai|On a> encore du mal à y croire
hook: Un cap de franchi
hook: Une étape qui compte
hook: Quelle fierté
hook: Que de chemin parcouru
engage: Merci de faire partie de l’aventure.
story: Merci de faire partie de l’aventure.
remark: Merci de faire partie de l’aventure.
remark: <Je savoure|On savoure>, tout simplement.
save: Un post à enregistrer avec les bons souvenirs.
share: Les bonnes nouvelles, ça se partage.
share: [Partage|Partagez] ce post pour fêter ça avec <moi|nous>.`),

  clientWin: parseCategory(`
hook: Ça mérite un grand bravo
hook: Une belle victoire
hook: Voilà une nouvelle qui fait plaisir
hook: Quelle fierté
hook: Le travail a payé
hook: Le genre de nouvelle qu’on adore
hook: ~Chapeau bas
engage: Un petit bravo en commentaire\u00A0?
remark: Ces moments-là n’ont pas de prix.
save: Un post à enregistrer avec les bons souvenirs.
share: Les bonnes nouvelles, ça se partage.
share: [Envoie|Envoyez] ce post à quelqu’un qui a besoin d’encouragements.`),

  thanks: parseCategory(`
hook: Ça fait chaud au cœur
hook: Un grand merci
hook: Quelle chance <j’ai|on a>
hook: <Je tenais|On tenait> à le dire
hook: Du fond du cœur
hook: Un merci s’impose
remark: Ça compte énormément pour <moi|nous>.
remark: Ça <me|nous> touche beaucoup.
save: Un post à enregistrer avec les bons souvenirs.
share: Un merci, ça se partage.
share: [Partage|Partagez] ce post pour faire passer le merci.`),

  introduction: parseCategory(`
hook: Les présentations s’imposent
hook: On fait connaissance\u00A0?
hook: Place aux présentations
hook: Il est temps de faire connaissance
hook: Quelques mots de présentation
engage: Un petit bonjour en commentaire\u00A0?
remark: Un petit bonjour fait toujours plaisir.
save: [Enregistre|Enregistrez] ce post pour retenir qui est qui.
share: [Partage|Partagez] ce post pour faire les présentations.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  touching: parseCategory(`
hook: Il y a des moments qui restent
hook: Une petite histoire qui compte
hook: <J’y|On y> pense encore
hook: Le genre d’histoire qui fait du bien
hook: Certaines choses n’ont pas de prix
hook: Une histoire qui <me|nous> tient à cœur
hook: C’est ça qui compte, au fond
hook: Le genre d’histoire qu’on n’oublie pas
engage: [Tu as|Vous avez] une histoire comme celle-là\u00A0?
remark: Ces choses-là ne s’oublient pas.
remark: Ça n’a pas de prix.
save: À enregistrer pour les jours un peu gris.
share: Une belle histoire, ça se partage.
share: [Envoie|Envoyez] ce post à quelqu’un qui aime les belles histoires.`),

  showcase: parseCategory(`
hook: Et voilà le résultat
hook: Il fallait <que je|qu’on> [te|vous] montre ça
hook: Le travail a payé
hook: <Ma|Notre> petite fierté du moment
hook: Voilà ce que ça donne
hook: À regarder de plus près
hook: ~Et voilà le travail
engage: Qu’en [penses-tu|pensez-vous]\u00A0?
engage: Ça [te|vous] plaît\u00A0?
soft_sell: Ça [te|vous] donne des idées\u00A0? [Écris|Écrivez]-<moi|nous>.
teach: Des questions sur la réalisation\u00A0? <Je réponds|On répond> en commentaire.
remark: <Je ne m’en lasse|On ne s’en lasse> pas.
save: [Enregistre|Enregistrez] ce post s’il [t’|vous ]inspire.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça plairait.
share: [Partage|Partagez] si ça [te|vous] plaît.`),

  behindTheScenes: parseCategory(`
hook: Petit tour dans les coulisses
hook: Ce qu’on ne voit pas d’habitude
hook: Pendant ce temps, en coulisses
hook: Voilà comment ça se passe ici
hook: L’envers du décor
hook: Un aperçu de <mon|notre> quotidien
engage: Qu’en [penses-tu|pensez-vous]\u00A0?
engage: Hâte de [te|vous] lire en commentaire.
teach: Des questions\u00A0? <Je réponds|On répond> en commentaire.
remark: C’est aussi ça, <mon|notre> quotidien.
save: [Enregistre|Enregistrez] ce post si [tu aimes|vous aimez] voir comment ça se passe.
share: [Envoie|Envoyez] ce post à quelqu’un de curieux.
share: [Partage|Partagez] si ça [te|vous] plaît.`),

  funny: parseCategory(`
hook: Ça ne s’invente pas
hook: Ici, on ne s’ennuie jamais
hook: Histoire vraie
hook: Il fallait <que je|qu’on> [te|vous] raconte
hook: Mieux vaut en rire
hook: Une de plus pour la collection
hook: Les joies du quotidien
hook: Promis, tout est vrai
hook: ~Oui, oui, vraiment
engage: [Tu as|Vous avez] une anecdote du même genre\u00A0?
engage: Qui dit mieux\u00A0?
remark: Voilà, [tu sais|vous savez] tout.
remark: Au moins, ça fait des souvenirs.
save: [Enregistre|Enregistrez] ce post s’il [t’|vous ]a fait sourire.
share: [Envoie|Envoyez] ce post à quelqu’un que ça fera rire.
share: [Partage|Partagez] si ça [t’|vous ]a fait sourire.`),

  diary: parseCategory(`
hook: Petite tranche de vie
hook: Un moment à garder en mémoire
hook: Quelques nouvelles en passant
hook: Une page de <mon|notre> carnet de bord
hook: Juste pour le souvenir
hook: La vie, tout simplement
engage: Et de [ton|votre] côté, quoi de neuf\u00A0?
remark: <J’avais|On avait> envie d’en garder une trace.
save: [Enregistre|Enregistrez] ce post s’il [te|vous] parle.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça plairait.
share: [Partage|Partagez] si ça [te|vous] parle.`),

  wishes: parseCategory(`
hook: Un petit mot pour l’occasion
hook: De tout cœur
hook: Une pensée en passant
hook: <Je tenais|On tenait> à marquer le coup
hook: Un message qui vient du cœur
hook: Ça méritait bien un petit mot
hook: Juste quelques mots
hook: C’est le moment de le dire
hook: Avec toute <mon|notre> affection
hook: Impossible de ne pas le dire
hook: Bien chaleureusement
hook: Une petite attention en passant
remark: Et merci d’être là.
save: À enregistrer, pour le plaisir de le relire.
share: [Envoie|Envoyez] ce post à quelqu’un à qui [tu penses|vous pensez].
share: À partager avec [tes|vos] proches.`),

  work: parseCategory(`
hook: Un aperçu de <mon|notre> travail
hook: Voilà ce qui <m’|nous >occupe
hook: <Je [te|vous] montre|On [te|vous] montre>\u00A0?
hook: [Viens|Venez] jeter un œil
engage: Qu’en [penses-tu|pensez-vous]\u00A0?
remark: <J’avais|On avait> envie de [te|vous] montrer ça.
save: [Enregistre|Enregistrez] ce post s’il [te|vous] plaît.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça plairait.
share: [Partage|Partagez] si ça [te|vous] plaît.`),

  goodNews: parseCategory(`
hook: Voilà qui fait du bien
hook: De quoi donner le sourire
hook: Ça fait chaud au cœur
hook: Un peu de positif par ici
remark: Ça fait vraiment plaisir.
save: À enregistrer pour les jours un peu gris.
share: [Partage|Partagez] si ça [te|vous] donne le sourire.`),

  moment: parseCategory(`
hook: Impossible de garder ça pour <moi|nous>
hook: Petite tranche de vie
hook: Ça se passe comme ça, ici
hook: Les jours ne se ressemblent pas
hook: Un petit bout de <mon|notre> quotidien
hook: <Je [te|vous] raconte|On [te|vous] raconte>
hook: Histoire vraie
hook: Pour la petite histoire
hook: Pendant ce temps, par ici
hook: Un souvenir de plus
hook: C’est du vécu
hook: À garder en mémoire
engage: [Tu as|Vous avez] déjà vécu ça\u00A0?
remark: Ainsi va la vie par ici.
save: [Enregistre|Enregistrez] ce post s’il [te|vous] parle.
share: [Partage|Partagez] si ça [t’|vous ]a fait sourire.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça parlera.`),
};
