import type { ExerciseTextById } from '../../catalogueText';

export const coreStability: ExerciseTextById = {
  'pelvic-floor-hold': {
    name: 'Contractions lentes du périnée',
    aliases: ['Kegel', 'plancher pelvien'],
    steps: [
      'Asseyez-vous confortablement, pieds à plat, genoux un peu écartés.',
      'Serrez et remontez les muscles qui servent à retenir les gaz et l’urine.',
      'Tenez de 3 à 10 secondes en respirant normalement.',
      'Relâchez complètement et reposez-vous aussi longtemps que vous avez tenu.',
    ],
    formTips: ['Remontez à l’intérieur, fesses et cuisses relâchées.', 'Bien relâcher compte autant que contracter.'],
    cautions: [
      'Ne vous exercez jamais en urinant.',
      'Arrêtez et consultez en cas de douleur ou si vous n’arrivez pas à relâcher les muscles ensuite.',
      'Après un accouchement, consultez en cas de pesanteur pelvienne ou de fuites, et attendez le retrait d’une éventuelle sonde.',
    ],
    smallerVersion: 'Contractez doucement 2 secondes, puis reposez-vous 5 secondes.',
  },
  'pelvic-floor-quick-squeeze': {
    name: 'Contractions rapides du périnée',
    aliases: ['Kegel rapides', 'plancher pelvien'],
    steps: [
      'Asseyez-vous le dos droit, cuisses et fesses relâchées.',
      'Remontez fermement, pendant 1 seconde, les muscles qui retiennent les gaz et l’urine.',
      'Relâchez complètement 2 secondes.',
      'Recommencez à un rythme régulier.',
    ],
    formTips: [
      'Relâchez bien avant chaque contraction.',
      'Tirez vers le haut et l’intérieur sans pousser vers le bas, et continuez à respirer.',
    ],
    cautions: [
      'Ne vous en servez pas pour couper le jet aux toilettes.',
      'Si la contraction est douloureuse, arrêtez et consultez un médecin ou un kiné.',
      'Après un accouchement, attendez le retrait d’une éventuelle sonde, et consultez si la pesanteur ou les fuites persistent.',
    ],
    smallerVersion: 'Faites trois contractions légères, puis une pause plus longue.',
  },
  'abdominal-brace': {
    name: 'Activation du transverse',
    aliases: ['abdos profonds'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, le bout des doigts juste à l’intérieur des os du bassin.',
      'Expirez et contractez doucement le bas du ventre.',
      'Tenez de 5 à 10 secondes en continuant à respirer.',
      'Relâchez complètement avant de recommencer.',
    ],
    formTips: [
      'Contractez assez peu pour pouvoir parler.',
      'Sentez une légère tension sous les doigts, sans que le dos bouge.',
    ],
    cautions: [
      'Après un accouchement, relâchez et consultez si le ventre bombe, en cas de pesanteur pelvienne ou de cicatrice douloureuse.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, exercez-vous sur une chaise ou sur le côté.',
      'Avec une prothèse de hanche, allongez-vous sur un lit ferme ou restez sur une chaise.',
    ],
    smallerVersion: 'Contractez le ventre le temps d’une seule expiration.',
  },
  'bent-knee-fall-out': {
    name: 'Ouverture d’un genou',
    aliases: ['chute latérale du genou', 'stabilité du bassin'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, pieds à plat, les mains sur les os du bassin.',
      'Ouvrez le genou droit sur le côté, environ à moitié, en 3 secondes.',
      'Ramenez-le sans bouger le genou gauche.',
      'Faites de même avec le genou gauche et alternez.',
    ],
    formTips: [
      'Le bassin reste immobile sous vos mains.',
      'Expirez quand le genou descend, le ventre légèrement gainé.',
    ],
    cautions: [
      'Ouvrez moins si l’aine ou le bassin fait mal ; avec une prothèse de hanche, consultez d’abord votre équipe soignante.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, surélevez le buste avec des oreillers.',
    ],
    smallerVersion: 'Ouvrez le genou d’une largeur de main seulement.',
  },
  'lying-march': {
    name: 'Marche sur le dos',
    aliases: ['marche allongée'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, pieds à plat, et gainez légèrement le ventre.',
      'Levez le genou droit en 2 secondes, jusqu’au-dessus de la hanche.',
      'Reposez le pied en douceur.',
      'Levez le genou gauche et continuez, une jambe à la fois.',
    ],
    formTips: ['Le dos ne bouge pas quand vous changez de jambe.', 'Expirez à chaque montée.'],
    cautions: [
      'Levez moins en cas de mal de dos ou de prothèse de hanche ; arrêtez si la douleur descend dans la jambe.',
      'Après un accouchement, relâchez et consultez si le ventre bombe ou en cas de pesanteur pelvienne.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, faites plutôt cette marche en position assise.',
    ],
    smallerVersion: 'Levez seulement le talon, les orteils sur le tapis.',
  },
  'all-fours-leg-slide': {
    name: 'Glissé de jambe à quatre pattes',
    aliases: ['extension de jambe en quadrupédie'],
    steps: [
      'Mettez-vous à quatre pattes, le dos plat.',
      'Glissez le pied droit en arrière en 3 secondes jusqu’à tendre la jambe, orteils sur le tapis.',
      'Ramenez-le en glissant.',
      'Faites de même avec le pied gauche et alternez.',
    ],
    formTips: ['Gardez le dos plat comme une table.', 'Regardez le tapis et gardez le poids au centre.'],
    cautions: [
      'Agenouillez-vous sur une serviette pliée, et arrêtez si l’appui sur les genoux fait mal.',
      'Si les poignets sont sensibles, appuyez-vous sur les poings ou les avant-bras.',
      'Avec une prothèse de hanche ou de genou, consultez votre équipe soignante avant de vous mettre à quatre pattes.',
    ],
    smallerVersion: 'Glissez le pied à mi-chemin seulement.',
  },
  'wall-plank': {
    name: 'Planche au mur',
    aliases: ['gainage debout', 'gainage au mur'],
    steps: [
      'Posez les avant-bras à la verticale sur un mur, coudes à hauteur d’épaules.',
      'Reculez les pieds jusqu’à incliner le corps en ligne droite.',
      'Tenez 10 secondes, le ventre gainé.',
      'Rapprochez-vous pour récupérer, puis recommencez.',
    ],
    formTips: [
      'Oreilles, hanches et talons alignés.',
      'Repoussez le mur avec les avant-bras et respirez régulièrement.',
    ],
    cautions: [
      'Si les épaules font mal, baissez les coudes et rapprochez-vous.',
      'Vérifiez que vos pieds ne peuvent pas glisser en arrière.',
    ],
    smallerVersion: 'Reculez deux fois moins et tenez 5 secondes.',
  },
  'bird-dog': {
    name: 'Bird dog',
    aliases: ['chien d’arrêt', 'superman à quatre pattes', 'gainage croisé'],
    steps: [
      'Mettez-vous à quatre pattes, le dos plat, le regard vers le sol.',
      'Tendez le bras droit devant et la jambe gauche derrière, dans l’axe du corps.',
      'Tenez 5 secondes, puis revenez.',
      'Tendez le bras gauche et la jambe droite, et continuez en alternant.',
    ],
    formTips: [
      'Visez loin plutôt que haut, bassin horizontal.',
      'Gainez le ventre et continuez à respirer pendant le maintien.',
    ],
    cautions: [
      'Gardez la jambe plus basse si le dos fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Protégez vos genoux ; si un poignet ou une épaule fait mal, laissez les deux mains au sol.',
      'Après un accouchement, arrêtez si le ventre bombe ou en cas de pesanteur pelvienne.',
    ],
    smallerVersion: 'Levez un seul bras ou une seule jambe à la fois.',
  },
  'curl-up': {
    name: 'Petit relevé de buste',
    aliases: ['curl-up de McGill', 'crunch', 'abdos'],
    steps: [
      'Allongez-vous sur le dos, genou droit plié, jambe gauche tendue, les mains sous le bas du dos.',
      'Décollez à peine la tête et les épaules, ensemble.',
      'Tenez 7 secondes en respirant, puis redescendez.',
      'Recommencez, puis changez de genou plié.',
    ],
    formTips: [
      'Montez très peu, sans rentrer le menton.',
      'Conservez le léger creux du bas du dos au-dessus des mains.',
    ],
    cautions: [
      'À éviter en cas d’ostéoporose, de grossesse ou si le ventre bombe après un accouchement.',
      'Reposez la tête si le cou force, et arrêtez en cas de vertige ou de fourmillements.',
      'Arrêtez si le dos fait mal ou si la douleur gagne la jambe.',
    ],
    smallerVersion: 'Gainez le ventre et allégez la tête sans la soulever.',
  },
  'knee-side-plank': {
    name: 'Planche latérale sur les genoux',
    aliases: ['gainage latéral à genoux'],
    steps: [
      'Allongez-vous sur le côté droit, en appui sur l’avant-bras, genoux pliés l’un sur l’autre.',
      'Levez le bassin pour aligner tête, hanches et genoux.',
      'Tenez 8 secondes, puis redescendez et reposez-vous 3 secondes.',
      'Recommencez, puis retournez-vous et changez de côté.',
    ],
    formTips: [
      'Le coude reste juste sous l’épaule.',
      'Sentez l’effort dans le flanc du dessous et continuez à respirer.',
    ],
    cautions: [
      'Redescendez si l’épaule d’appui fait mal.',
      'Placez un coussin sous le genou du dessous s’il est sensible.',
      'Avec une prothèse de hanche ou après un accouchement, consultez d’abord votre équipe soignante ; arrêtez si le ventre bombe.',
    ],
    smallerVersion: 'Appuyez la main du dessus sur le tapis et ne montez que 3 secondes.',
  },
  'knee-plank': {
    name: 'Planche sur les genoux',
    aliases: ['gainage à genoux'],
    steps: [
      'Allongez-vous sur le ventre et prenez appui sur les avant-bras, coudes sous les épaules.',
      'Levez le bassin pour aligner tête, hanches et genoux.',
      'Tenez 10 secondes.',
      'Redescendez, reposez-vous 3 secondes, puis remontez.',
    ],
    formTips: ['Serrez le ventre et les fesses, et respirez.', 'Regardez le tapis entre vos mains.'],
    cautions: [
      'Redescendez si le dos se creuse ou fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Protégez vos genoux, et reposez-vous si les épaules font mal.',
      'À éviter pendant la grossesse ; après un accouchement, arrêtez si le ventre bombe ou en cas de pesanteur pelvienne.',
    ],
    smallerVersion: 'Gardez le bassin un peu plus haut et tenez 5 secondes.',
  },
  'dead-bug': {
    name: 'Dead bug',
    aliases: ['insecte mort', 'bras et jambe opposés'],
    steps: [
      'Allongez-vous sur le dos, bras vers le plafond, genoux pliés au-dessus des hanches, tibias horizontaux.',
      'En 3 secondes, baissez le bras droit tendu vers l’arrière et tendez la jambe gauche au-dessus du tapis.',
      'Ramenez-les au point de départ.',
      'Passez au bras gauche et à la jambe droite, et continuez en alternant.',
    ],
    formTips: ['Tendez sans laisser le dos bouger.', 'Expirez lentement à chaque extension.'],
    cautions: [
      'Gardez la jambe plus haute si le dos se creuse ou fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Réduisez le mouvement du bras si l’épaule fait mal.',
      'À éviter avec une prothèse de hanche, pendant la grossesse après 16 semaines d’aménorrhée, ou si le ventre bombe après un accouchement.',
    ],
    smallerVersion: 'Laissez les bras au repos et touchez le sol d’un talon, genou plié.',
  },
  'seated-lean-back': {
    name: 'Inclinaison arrière sur chaise',
    aliases: ['abdos sur chaise'],
    steps: [
      'Asseyez-vous sur la moitié avant du siège, pieds à plat, bras croisés sur la poitrine.',
      'Inclinez-vous en arrière en 2 secondes, le dos long, sans toucher le dossier.',
      'Tenez 3 secondes.',
      'Redressez-vous à l’aide des abdominaux.',
    ],
    formTips: [
      'Poitrine haute, pieds au sol.',
      'Inclinez-vous d’un bloc depuis les hanches, sans bloquer la respiration.',
    ],
    cautions: [
      'Inclinez-vous moins si le dos fait mal, et arrêtez si la douleur descend dans la jambe.',
      'En cas d’ostéoporose, gardez le dos droit tout du long.',
      'Pendant ou après une grossesse, arrêtez si une saillie apparaît le long du ventre.',
    ],
    smallerVersion: 'Tenez les bords du siège et inclinez-vous deux fois moins.',
  },
  'forearm-plank': {
    name: 'Planche sur les avant-bras',
    aliases: ['gainage ventral', 'gainage'],
    steps: [
      'Allongez-vous sur le ventre, coudes sous les épaules, orteils ancrés au sol.',
      'Levez le bassin et les genoux pour aligner tête, hanches et talons.',
      'Tenez jusqu’à 20 secondes en respirant régulièrement.',
      'Posez d’abord les genoux, puis reposez-vous.',
    ],
    formTips: ['Bassin au niveau des épaules.', 'Repoussez le sol et serrez les fesses.'],
    cautions: [
      'Posez les genoux si le dos ou les épaules font mal ; arrêtez si la douleur descend dans la jambe.',
      'Respirez tout du long, surtout en cas d’hypertension.',
      'À éviter pendant la grossesse, et après un accouchement si le ventre bombe ou en cas de pesanteur pelvienne.',
    ],
    smallerVersion: 'Laissez les genoux sur le tapis et tenez 10 secondes.',
  },
  'side-plank': {
    name: 'Planche latérale',
    aliases: ['gainage latéral', 'obliques'],
    steps: [
      'Allongez-vous sur le côté droit, sur l’avant-bras, jambes tendues, le pied du dessus devant.',
      'Posez la main gauche sur la hanche, puis montez pour aligner tête, hanches et pieds.',
      'Tenez 10 secondes, puis redescendez et reposez-vous 3 secondes.',
      'Recommencez, puis retournez-vous et changez de côté.',
    ],
    formTips: ['Repoussez le sol, gardez le bassin haut.', 'Gardez le coude sous l’épaule et la poitrine de face.'],
    cautions: [
      'Redescendez si l’épaule ou le dos fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Pendant ou après une grossesse, arrêtez si le ventre bombe ou si le bassin fait mal.',
      'À éviter avec une prothèse de hanche, car la jambe du dessus croise devant.',
    ],
    smallerVersion: 'Pliez le genou du dessous et laissez-le sur le tapis.',
  },
  'bear-hold': {
    name: 'Planche de l’ours',
    aliases: ['gainage à quatre pattes', 'bear plank'],
    steps: [
      'Mettez-vous à quatre pattes, orteils ancrés au sol, dos plat.',
      'Décollez à peine les deux genoux du tapis.',
      'Tenez 8 secondes, avec de petites respirations régulières.',
      'Reposez les genoux en douceur et récupérez 3 secondes.',
    ],
    formTips: ['Genoux bas, dos plat.', 'Écartez les doigts et sentez le ventre et les cuisses travailler.'],
    cautions: [
      'Redescendez si les poignets, les épaules ou les genoux font mal, et gardez un coussin sous les genoux.',
      'Pendant ou après une grossesse, arrêtez en cas de pesanteur pelvienne, de fuites ou de ventre qui bombe.',
      'Avec une prothèse de hanche ou de genou, consultez votre équipe soignante avant de vous mettre à quatre pattes.',
    ],
    smallerVersion: 'Poussez dans les mains et les orteils sans lever les genoux.',
  },
  'plank-shoulder-tap': {
    name: 'Planche touche-épaules',
    aliases: ['shoulder taps', 'gainage dynamique'],
    steps: [
      'À quatre pattes, reculez jusqu’à la planche bras tendus, pieds bien écartés.',
      'Touchez l’épaule gauche de la main droite, puis reposez-la.',
      'Touchez l’épaule droite de la main gauche.',
      'Continuez en alternant, environ 2 secondes par contact.',
    ],
    formTips: ['Empêchez le bassin de tanguer.', 'Des pieds plus écartés vous stabilisent ; expirez à chaque contact.'],
    cautions: [
      'Arrêtez si un poignet ou une épaule fait mal en portant votre poids.',
      'Reposez-vous si le bas du dos se creuse ou fait mal ; arrêtez si la douleur descend dans la jambe.',
      'À éviter pendant la grossesse, et après un accouchement si le ventre bombe.',
    ],
    smallerVersion: 'Touchez les épaules en gardant les genoux sur le tapis.',
  },
};
