import type { ExerciseTextById } from '../../catalogueText';

export const stretching: ExerciseTextById = {
  'side-neck-stretch': {
    name: 'Étirement latéral du cou',
    aliases: ['trapèzes', 'cervicales'],
    steps: [
      'Asseyez-vous le dos droit, la main droite tenant le bord du siège, la gauche sur la cuisse.',
      'Inclinez l’oreille gauche vers l’épaule gauche, le visage de face.',
      'Tenez un étirement doux environ 15 secondes.',
      'Relevez lentement la tête et changez de côté.',
    ],
    formTips: [
      'Gardez les deux épaules basses.',
      'Sentez l’étirement sur le côté du cou ; le poids de la tête suffit.',
    ],
    cautions: ['Ne tirez jamais sur la tête, et arrêtez en cas de vertige ou de fourmillements dans un bras.'],
    smallerVersion: 'Lâchez le siège et inclinez la tête à moitié seulement.',
  },
  'diagonal-neck-stretch': {
    name: 'Étirement de la nuque',
    aliases: ['élévateur de la scapula', 'angulaire de l’omoplate'],
    steps: [
      'Asseyez-vous le dos droit et tenez le bord du siège de la main droite.',
      'Tournez la tête à moitié vers la gauche.',
      'Baissez-la pour regarder vers la hanche gauche et tenez environ 15 secondes.',
      'Relevez la tête, revenez de face et changez de côté.',
    ],
    formTips: ['Dos droit, baissez seulement la tête.', 'Sentez l’étirement de la nuque à l’omoplate.'],
    cautions: [
      'Laissez la tête descendre sans tirer ; relevez-la en cas de vertige ou de fourmillements.',
      'En cas d’ostéoporose, baissez peu la tête et gardez le haut du dos droit.',
    ],
    smallerVersion: 'Tournez la tête et baissez le menton d’un doigt seulement.',
  },
  'cross-body-shoulder-stretch': {
    name: 'Étirement de l’épaule',
    aliases: ['bras croisé', 'deltoïde'],
    steps: [
      'Asseyez-vous le dos droit et amenez le bras droit tendu devant la poitrine, juste sous l’épaule.',
      'Tenez-le au-dessus du coude avec la main gauche et rapprochez-le.',
      'Restez environ 20 secondes, la poitrine de face.',
      'Relâchez et changez de bras.',
    ],
    formTips: [
      'Gardez l’épaule étirée loin de l’oreille.',
      'Sentez l’arrière de l’épaule, et appuyez sur le bras plutôt que sur le coude.',
    ],
    cautions: [
      'Si l’avant ou le dessus de l’épaule pince, baissez le bras ou arrêtez.',
      'Après une luxation ou une opération de l’épaule, consultez d’abord votre équipe soignante.',
    ],
    smallerVersion: 'Pliez le coude et tenez le bras plus bas, devant le ventre.',
  },
  'seated-chest-stretch': {
    name: 'Ouverture de poitrine sur chaise',
    aliases: ['étirement des pectoraux assis'],
    steps: [
      'Asseyez-vous le dos droit, sans toucher le dossier.',
      'Ouvrez les bras tendus, bas sur les côtés et un peu en arrière, paumes vers l’avant.',
      'Soulevez le sternum et tenez en respirant lentement.',
      'Laissez les bras revenir le long du corps.',
    ],
    formTips: [
      'Élargissez les clavicules, épaules basses.',
      'Sentez l’étirement dans la poitrine, sans creuser le bas du dos.',
    ],
    cautions: ['Si l’avant d’une épaule fait mal ou que les doigts fourmillent, baissez et avancez les bras.'],
    smallerVersion: 'Laissez les bras le long du corps et tournez seulement les paumes vers l’avant.',
  },
  'upper-back-stretch': {
    name: 'Étirement du haut du dos',
    aliases: ['rhomboïdes', 'entre les omoplates'],
    steps: [
      'Asseyez-vous, pieds à plat, et croisez les doigts devant vous à hauteur de poitrine.',
      'Éloignez les mains pour écarter les omoplates et arrondir un peu le haut du dos.',
      'Baissez un peu le menton et tenez.',
      'Lâchez les mains et redressez-vous.',
    ],
    formTips: ['Respirez entre les omoplates.', 'Gardez les épaules basses en vous étirant.'],
    cautions: [
      'En cas d’ostéoporose, gardez le dos droit et n’étirez que les bras.',
      'Baissez les mains si les tenir à hauteur de poitrine fait mal aux épaules.',
    ],
    smallerVersion: 'Dirigez les mains vers les genoux, coudes un peu pliés.',
  },
  'overhead-reach': {
    name: 'Étirement vers le ciel',
    aliases: ['bras levés', 'autograndissement'],
    steps: [
      'Tenez-vous debout, pieds écartés de la largeur du bassin.',
      'Levez les deux bras par l’avant, au-dessus de la tête, en 3 secondes.',
      'Étirez-vous vers le haut 5 secondes, talons au sol.',
      'Baissez les bras par les côtés en 3 secondes.',
    ],
    formTips: ['Grandissez-vous sans cambrer.', 'Continuez à respirer, bras en haut.'],
    cautions: [
      'Si lever les bras fait mal à une épaule, arrêtez-vous sous cette hauteur.',
      'Regardez devant vous plutôt qu’en l’air, et baissez les bras si la tête vous tourne.',
    ],
    smallerVersion: 'Levez un bras à la fois, pas plus haut que le visage.',
  },
  'seated-side-stretch': {
    name: 'Étirement latéral sur chaise',
    aliases: ['étirement des flancs', 'obliques'],
    steps: [
      'Asseyez-vous le dos droit, la main gauche au bord du siège.',
      'Levez le bras droit le long de l’oreille.',
      'Inclinez-vous un peu à gauche et tenez, en respirant dans les côtes droites.',
      'Redressez-vous, baissez le bras et changez de côté.',
    ],
    formTips: [
      'Les deux fesses restent sur le siège.',
      'Étirez-vous d’abord vers le haut, puis sur le côté, poitrine de face.',
    ],
    cautions: [
      'En cas d’ostéoporose ou de mal de dos, inclinez-vous à peine ; arrêtez si la douleur descend dans la jambe.',
      'Si l’épaule levée fait mal, posez cette main sur la hanche.',
    ],
    smallerVersion: 'Posez la main sur l’épaule et inclinez-vous deux fois moins.',
  },
  'inner-forearm-stretch': {
    name: 'Étirement de l’avant-bras interne',
    aliases: ['fléchisseurs du poignet'],
    steps: [
      'Asseyez-vous et tendez le bras droit devant vous à hauteur de poitrine, doigts vers le haut.',
      'Avec la main gauche, poussez doucement la paume vers l’arrière.',
      'Tenez environ 15 secondes.',
      'Relâchez et changez de bras.',
    ],
    formTips: ['Appuyez sur la paume, pas sur les doigts.', 'Sentez l’étirement à l’intérieur de l’avant-bras.'],
    cautions: ['Pliez moins le poignet s’il fait mal, et arrêtez si les doigts fourmillent ou s’engourdissent.'],
    smallerVersion: 'Pliez le coude et relevez la main sans l’aide de l’autre.',
  },
  'outer-forearm-stretch': {
    name: 'Étirement de l’avant-bras externe',
    aliases: ['extenseurs du poignet'],
    steps: [
      'Asseyez-vous et tendez le bras droit devant vous à hauteur de poitrine, paume vers le bas.',
      'Laissez tomber la main, doigts vers le sol.',
      'Appuyez légèrement sur le dos de la main avec la main gauche, environ 15 secondes.',
      'Relâchez la main et changez de bras.',
    ],
    formTips: ['Coude tendu, doigts relâchés.', 'Sentez l’étirement sur le dessus de l’avant-bras.'],
    cautions: ['Appuyez moins si le poignet ou le coude fait mal ; arrêtez si la main fourmille.'],
    smallerVersion: 'Laissez la main pendre sous son propre poids, sans appuyer.',
  },
  'seated-hamstring-stretch': {
    name: 'Étirement des ischios sur chaise',
    aliases: ['ischio-jambiers assis', 'arrière de la cuisse'],
    steps: [
      'Asseyez-vous vers l’avant du siège, jambe droite tendue, talon au sol, pointe levée.',
      'Posez les deux mains sur la cuisse gauche.',
      'Penchez-vous un peu depuis les hanches, le dos long, et tenez.',
      'Redressez-vous et changez de jambe.',
    ],
    formTips: [
      'Avancez la poitrine, gardez le dos long.',
      'Sentez l’arrière de la cuisse ; le genou peut rester un peu plié.',
    ],
    cautions: [
      'Arrêtez si une douleur vive ou des fourmillements descendent du dos dans la jambe.',
      'En cas d’ostéoporose ou de prothèse de hanche, gardez le buste droit au lieu de vous pencher.',
      'Vérifiez que la chaise ne peut pas glisser avant de vous asseoir près du bord.',
    ],
    smallerVersion: 'Gardez le buste droit, la jambe allongée et le pied relâché.',
  },
  'wall-calf-stretch': {
    name: 'Étirement du mollet au mur',
    aliases: ['mollets', 'tendon d’Achille'],
    steps: [
      'Placez-vous face au mur, mains dessus à hauteur de poitrine.',
      'Reculez bien le pied droit, genou tendu, talon au sol.',
      'Pliez un peu le genou gauche pour vous pencher vers le mur, et tenez.',
      'Ramenez le pied et changez de jambe.',
    ],
    formTips: [
      'Talon arrière au sol, orteils vers l’avant.',
      'Sentez le mollet de la jambe arrière et tenez sans à-coups.',
    ],
    cautions: [
      'N’étirez pas un mollet chaud, gonflé ou douloureux : demandez un avis médical aujourd’hui.',
      'Relâchez en cas de douleur vive juste au-dessus du talon.',
    ],
    smallerVersion: 'Reculez moins le pied et penchez-vous moins.',
  },
  'standing-hip-stretch': {
    name: 'Étirement du psoas debout',
    aliases: ['fléchisseurs de hanche debout'],
    steps: [
      'Placez-vous de profil, la main gauche au mur, et reculez le pied droit, talon levé.',
      'Rentrez le coccyx.',
      'Pliez un peu le genou gauche pour avancer le bassin et tenez, le buste vertical.',
      'Rassemblez les pieds, faites demi-tour et changez de côté.',
    ],
    formTips: ['Rentrez le coccyx au lieu de cambrer.', 'Sentez l’avant de la hanche de la jambe arrière.'],
    cautions: [
      'Gardez la main au mur et les pieds écartés de la largeur du bassin, sur un sol non glissant.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant d’étirer la jambe en arrière.',
    ],
    smallerVersion: 'Reculez deux fois moins et serrez simplement la fesse de ce côté.',
  },
  'knee-to-chest': {
    name: 'Genou à la poitrine',
    aliases: ['étirement lombaire', 'genou-poitrine'],
    steps: [
      'Allongez-vous sur le dos, les deux genoux pliés.',
      'Tenez l’arrière de la cuisse droite à deux mains.',
      'Amenez doucement le genou vers la poitrine et tenez, le pied gauche sur le tapis.',
      'Reposez le pied et changez de jambe.',
    ],
    formTips: [
      'Tête et épaules reposent sur le tapis.',
      'Rapprochez le genou en expirant ; sentez la fesse et le bas du dos s’étirer.',
    ],
    cautions: [
      'Avec une prothèse de hanche, à éviter sans l’accord de votre équipe soignante.',
      'En cas d’ostéoporose ou de mal de dos, gardez le bassin au sol ; arrêtez si la douleur descend dans la jambe.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, choisissez plutôt un étirement sur chaise.',
    ],
    smallerVersion: 'Passez une serviette derrière la cuisse et amenez le genou seulement au-dessus de la hanche.',
  },
  'full-body-stretch': {
    name: 'Grand étirement sur le dos',
    aliases: ['étirement complet', 's’étirer au lit'],
    steps: [
      'Allongez-vous sur le dos, jambes tendues.',
      'Amenez les deux bras tendus au-delà de la tête, vers le sol, en 3 secondes.',
      'Étirez les doigts et les talons en sens opposé pendant 5 secondes.',
      'Relâchez et ramenez les bras le long du corps.',
    ],
    formTips: ['Inspirez en vous étirant, expirez en relâchant.', 'Les mains n’ont pas à toucher le sol.'],
    cautions: [
      'Si les épaules font mal, arrêtez les bras avant le point douloureux.',
      'Pliez les genoux si le bas du dos tire.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, faites cet étirement sur le côté.',
    ],
    smallerVersion: 'Gardez les genoux pliés et étirez un bras à la fois.',
  },
  'overhead-triceps-stretch': {
    name: 'Étirement du triceps',
    aliases: ['arrière du bras'],
    steps: [
      'Tenez-vous debout, dos droit, et levez le bras droit.',
      'Pliez le coude pour poser la main derrière la nuque.',
      'Poussez doucement le coude vers l’arrière avec la main gauche et tenez.',
      'Baissez les deux bras, puis changez de côté.',
    ],
    formTips: ['Tête droite, côtes basses.', 'Sentez l’étirement à l’arrière du bras.'],
    cautions: [
      'Si l’épaule pince ou que la main fourmille, baissez le coude.',
      'À éviter si votre épaule s’est déjà luxée.',
    ],
    smallerVersion: 'Posez la main sur l’épaule du même côté et levez le coude à hauteur de poitrine seulement.',
  },
  'wall-chest-stretch': {
    name: 'Étirement des pectoraux au mur',
    aliases: ['poitrine'],
    steps: [
      'Placez-vous le côté droit vers le mur.',
      'Posez-y l’avant-bras droit à la verticale, le coude juste sous l’épaule.',
      'Avancez le pied droit, tournez un peu la poitrine à gauche et tenez.',
      'Revenez pour relâcher, puis changez de côté.',
    ],
    formTips: [
      'Tournez doucement, l’épaule basse.',
      'Sentez l’étirement dans la poitrine, pas dans l’articulation de l’épaule.',
    ],
    cautions: [
      'Baissez le coude si l’épaule fait mal, et arrêtez si le bras fourmille.',
      'Après une luxation de l’épaule ou une opération de la poitrine, consultez d’abord votre équipe soignante.',
    ],
    smallerVersion: 'Posez la main au mur à hauteur de taille et tournez moins.',
  },
  'desk-back-stretch': {
    name: 'Étirement du dos à la table',
    aliases: ['demi-chien', 'dos plat au bureau'],
    steps: [
      'Posez les deux mains sur une table qui ne peut pas glisser.',
      'Reculez les pieds et penchez-vous depuis les hanches, genoux souples.',
      'Tenez, bras et dos sur une même ligne, les oreilles entre les bras.',
      'Rapprochez-vous de la table et redressez-vous lentement.',
    ],
    formTips: [
      'Reculez les hanches pour allonger le dos.',
      'Pliez davantage les genoux si le dos commence à s’arrondir.',
    ],
    cautions: [
      'En cas d’ostéoporose ou de prothèse de hanche, restez plus haut et gardez le dos droit.',
      'Remontez en cas de mal de dos, de douleur qui descend dans la jambe ou de vertige.',
      'Si les épaules pincent, gardez la poitrine plus haute que les mains.',
    ],
    smallerVersion: 'Posez les mains au mur à hauteur de poitrine et penchez-vous à moitié seulement.',
  },
  'seated-figure-four': {
    name: 'Étirement du fessier sur chaise',
    aliases: ['piriforme assis', 'pyramidal'],
    steps: [
      'Asseyez-vous le dos droit et posez la cheville droite sur la cuisse gauche, juste au-dessus du genou.',
      'Posez les mains sur le tibia et laissez le genou droit s’ouvrir.',
      'Penchez-vous un peu en avant, le dos long, et tenez.',
      'Redressez-vous, décroisez la jambe et changez de côté.',
    ],
    formTips: [
      'Penchez-vous depuis les hanches, poitrine haute.',
      'Sentez l’étirement au fond de la fesse de la jambe levée.',
    ],
    cautions: [
      'Ne croisez pas la jambe ainsi avec une prothèse de hanche.',
      'N’appuyez jamais sur le genou, et décroisez s’il fait mal.',
      'En cas d’ostéoporose ou de mal de dos, ne vous penchez pas ; arrêtez si la douleur descend dans la jambe.',
    ],
    smallerVersion: 'Allongez la jambe d’appui et posez plutôt la cheville sur son tibia.',
  },
  'lying-figure-four': {
    name: 'Étirement du fessier sur le dos',
    aliases: ['piriforme allongé', 'figure quatre'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, et croisez la cheville droite sur la cuisse gauche.',
      'Joignez les mains derrière la cuisse gauche.',
      'Tirez-la vers vous jusqu’à sentir la fesse droite s’étirer, et tenez.',
      'Reposez le pied, décroisez les jambes et changez de côté.',
    ],
    formTips: [
      'Tête et coccyx restent sur le tapis.',
      'Si vous n’atteignez pas la cuisse, passez une serviette autour.',
    ],
    cautions: [
      'Évitez cette position jambes croisées avec une prothèse de hanche.',
      'Relâchez si le genou fait mal ou si une douleur descend du dos dans la jambe.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, faites plutôt la version sur chaise.',
    ],
    smallerVersion: 'Croisez la cheville, mais laissez le pied du dessous sur le tapis.',
  },
  'towel-hamstring-stretch': {
    name: 'Étirement des ischios à la serviette',
    aliases: ['ischio-jambiers allongé', 'arrière de la jambe'],
    steps: [
      'Allongez-vous sur le dos, genou gauche plié, et passez une longue serviette sous le pied droit.',
      'Tenez une extrémité dans chaque main.',
      'Levez la jambe droite presque tendue jusqu’à sentir l’arrière de la cuisse tirer, et tenez.',
      'Pliez le genou pour la reposer, puis changez de jambe.',
    ],
    formTips: ['La tête et le bassin restent posés.', 'Laissez la serviette porter la jambe et tenez sans à-coups.'],
    cautions: [
      'Baissez la jambe en cas de mal de dos, de fourmillements ou de douleur vive vers le pied.',
      'Avec une prothèse de hanche, consultez d’abord votre équipe soignante et gardez la jambe loin de la verticale.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, étirez la cuisse sur une chaise.',
    ],
    smallerVersion: 'Pliez davantage le genou et passez la serviette derrière la cuisse.',
  },
  'standing-quad-stretch': {
    name: 'Étirement du quadriceps',
    aliases: ['avant de la cuisse'],
    steps: [
      'Placez-vous de profil, la main gauche au mur.',
      'Pliez le genou droit et attrapez cette cheville derrière vous avec la main droite.',
      'Tenez, genoux côte à côte, sans amener le talon jusqu’à la fesse.',
      'Reposez doucement le pied, faites demi-tour et changez de jambe.',
    ],
    formTips: ['Buste droit, genou vers le sol.', 'Rentrez le coccyx pour sentir l’avant de la cuisse.'],
    cautions: [
      'Gardez la main au mur et lâchez la cheville si vous vacillez.',
      'Pliez moins si le genou fait mal ; avec une prothèse de genou ou de hanche, consultez d’abord votre équipe soignante.',
    ],
    smallerVersion: 'Passez une serviette autour de la cheville et levez le talon à mi-hauteur seulement.',
  },
  'kneeling-hip-flexor-stretch': {
    name: 'Étirement du psoas genou au sol',
    aliases: ['chevalier servant', 'fléchisseurs de hanche'],
    steps: [
      'Posez le genou droit au sol, le pied gauche à plat devant, les mains sur la cuisse gauche.',
      'Rentrez le coccyx.',
      'Avancez un peu le bassin et tenez, le buste vertical.',
      'Revenez doucement et changez de jambe.',
    ],
    formTips: ['Serrez la fesse du côté du genou au sol.', 'Sentez l’avant de cette hanche, pas le bas du dos.'],
    cautions: [
      'Mettez une serviette pliée sous le genou, ou étirez-vous debout si l’appui fait mal.',
      'Restez près d’un mur pour pouvoir vous stabiliser.',
      'Avec une prothèse de hanche ou de genou, consultez votre équipe soignante avant de vous agenouiller.',
    ],
    smallerVersion: 'Gardez le coccyx rentré sans avancer le bassin.',
  },
  'butterfly-stretch': {
    name: 'Étirement du papillon',
    aliases: ['baddha konasana', 'adducteurs'],
    steps: [
      'Asseyez-vous sur le tapis, plantes des pieds jointes, à une distance confortable devant vous.',
      'Tenez les chevilles et laissez les genoux s’ouvrir.',
      'Le dos droit, penchez-vous un peu depuis les hanches et tenez.',
      'Redressez-vous et relevez les genoux avec les mains.',
    ],
    formTips: [
      'Laissez descendre les genoux, sans pousser ni rebondir.',
      'Asseyez-vous sur un coussin si le dos s’arrondit.',
    ],
    cautions: [
      'À éviter avec une prothèse de hanche ou des douleurs du bassin pendant la grossesse.',
      'Si les genoux font mal, éloignez les pieds.',
      'En cas d’ostéoporose ou de mal de dos, ne vous penchez pas ; arrêtez si la douleur descend dans la jambe.',
    ],
    smallerVersion: 'Placez des coussins sous les genoux et gardez le buste droit, les mains derrière vous.',
  },
  'standing-inner-thigh-stretch': {
    name: 'Étirement des adducteurs debout',
    aliases: ['intérieur de la cuisse', 'aine'],
    steps: [
      'Face à une table stable, mains dessus, écartez les pieds d’environ deux largeurs d’épaules.',
      'Pliez le genou gauche et amenez les hanches à gauche et en arrière.',
      'Tenez, la jambe droite tendue, les deux pieds à plat.',
      'Poussez pour revenir au centre et changez de côté.',
    ],
    formTips: ['Genou plié dans l’axe des orteils.', 'Sentez l’intérieur de la cuisse de la jambe tendue.'],
    cautions: [
      'Si un genou fait mal, pliez moins et rapprochez les pieds.',
      'Choisissez un sol non glissant pour que les pieds ne s’écartent pas.',
      'Avec une prothèse de hanche ou des douleurs du bassin pendant la grossesse, consultez d’abord votre équipe soignante.',
    ],
    smallerVersion: 'Écartez un peu moins les pieds et déplacez à peine les hanches.',
  },
};
