import type { ExerciseTextById } from '../../catalogueText';

export const strength: ExerciseTextById = {
  'shoulder-blade-squeeze': {
    name: 'Serrage des omoplates',
    aliases: ['rétraction scapulaire', 'rapprocher les omoplates'],
    steps: [
      'Asseyez-vous le dos droit, coudes pliés près du corps, paumes vers le haut.',
      'Ouvrez les avant-bras vers l’extérieur en rapprochant les omoplates.',
      'Tenez 3 secondes.',
      'Ramenez les mains devant vous.',
    ],
    formTips: ['Épaules basses, coudes au corps.', 'Sentez l’effort entre les omoplates, sans avancer les côtes.'],
    cautions: ['Si une épaule pince, ouvrez moins et serrez plus doucement.'],
    smallerVersion: 'Posez les mains sur les cuisses et reculez doucement les omoplates.',
  },
  'towel-pull-down': {
    name: 'Tirage avec serviette',
    aliases: ['tirage vertical', 'dorsaux'],
    steps: [
      'Asseyez-vous le dos droit, une serviette au-dessus de la tête, mains plus écartées que les épaules.',
      'Tirez sur les extrémités pour la garder tendue.',
      'Descendez-la devant le visage jusqu’aux clavicules en 2 secondes.',
      'Remontez-la, toujours tendue.',
    ],
    formTips: ['Guidez avec les coudes, en bas et en dehors.', 'Expirez en tirant et sentez les omoplates descendre.'],
    cautions: [
      'Partez de plus bas si lever les bras fait mal aux épaules.',
      'Gardez la serviette devant vous, jamais derrière la nuque.',
    ],
    smallerVersion: 'Partez de la hauteur des yeux et tirez la serviette jusqu’à la poitrine.',
  },
  'wall-push-up': {
    name: 'Pompes au mur',
    aliases: ['pompes debout', 'pompes murales'],
    steps: [
      'Placez-vous à une longueur de bras du mur, paumes dessus à hauteur de poitrine.',
      'Pliez les coudes en 2 secondes pour approcher la poitrine du mur.',
      'Repoussez jusqu’à tendre les bras.',
    ],
    formTips: ['Corps aligné, talons au sol.', 'Inspirez en vous approchant, expirez en poussant.'],
    cautions: [
      'Si les poignets font mal, rapprochez-vous pour les soulager.',
      'Si une épaule fait mal, baissez les mains et pliez moins les coudes.',
    ],
    smallerVersion: 'Rapprochez-vous d’un demi-pas et penchez-vous juste un peu.',
  },
  'seated-knee-extension': {
    name: 'Extension du genou sur chaise',
    aliases: ['quadriceps assis', 'tendre la jambe'],
    steps: [
      'Asseyez-vous au fond de la chaise, le dos et les cuisses soutenus.',
      'Tendez le genou droit en 2 secondes, la pointe du pied vers vous.',
      'Tenez 2 secondes, puis baissez le pied en 3 secondes.',
      'Recommencez, puis changez de jambe.',
    ],
    formTips: [
      'Cuisse sur le siège, descendez lentement.',
      'Sentez l’avant de la cuisse se contracter au-dessus du genou.',
    ],
    cautions: [
      'Si le genou fait mal, restez dans l’amplitude confortable.',
      'Si le genou est chaud, rouge ou gonflé, voyez un médecin avant de le faire travailler.',
    ],
    smallerVersion: 'Levez le pied à mi-hauteur, sans tenir la position.',
  },
  'quad-set': {
    name: 'Contraction du quadriceps',
    aliases: ['écrase-coussin', 'quadriceps isométrique'],
    steps: [
      'Allongez-vous sur le dos, genou gauche plié, jambe droite tendue.',
      'Contractez l’avant de la cuisse droite en pressant l’arrière du genou vers le tapis.',
      'Tenez 5 secondes, puis relâchez pendant 3 secondes.',
      'Recommencez plusieurs fois, puis changez de jambe.',
    ],
    formTips: ['Sentez la rotule remonter vers la hanche.', 'Comptez à voix haute pour continuer à respirer.'],
    cautions: [
      'Si la pression fait mal au genou, glissez dessous une petite serviette roulée et forcez moins.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, faites-le en position assise, le dos soutenu.',
      'Avec une prothèse de hanche, préférez un lit ferme au sol.',
    ],
    smallerVersion: 'Contractez à mi-force, 2 secondes seulement.',
  },
  'short-arc-quad': {
    name: 'Extension du genou sur serviette',
    aliases: ['verrouillage du genou', 'extension terminale'],
    steps: [
      'Allongez-vous sur le dos, genou gauche plié, une grosse serviette roulée sous le genou droit.',
      'Levez le talon droit jusqu’à tendre ce genou.',
      'Tenez 5 secondes, puis redescendez en 2 secondes.',
      'Recommencez, puis déplacez le rouleau et changez de jambe.',
    ],
    formTips: ['L’arrière du genou reste sur le rouleau.', 'Tirez les orteils vers vous et sentez la cuisse durcir.'],
    cautions: [
      'Si tendre complètement le genou fait mal, arrêtez-vous juste avant.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, adossez-vous à des oreillers au lieu de rester à plat.',
      'Avec une prothèse de hanche, préférez un lit ferme au sol.',
    ],
    smallerVersion: 'Prenez un rouleau plus fin et tenez 2 secondes seulement.',
  },
  'glute-squeeze': {
    name: 'Contraction des fessiers',
    aliases: ['serrer les fesses'],
    steps: [
      'Asseyez-vous le dos droit, les deux pieds à plat.',
      'Serrez les deux fesses et tenez 5 secondes.',
      'Relâchez complètement 3 secondes, puis recommencez.',
    ],
    formTips: ['Respirez normalement en serrant.', 'Le corps peut se soulever un peu ; gardez les cuisses relâchées.'],
    cautions: ['Serrez moins si la hanche ou le coccyx fait mal, et arrêtez si la douleur descend dans la jambe.'],
    smallerVersion: 'Serrez doucement 2 secondes et reposez-vous plus longtemps.',
  },
  'towel-knee-squeeze': {
    name: 'Serviette entre les genoux',
    aliases: ['adducteurs assis', 'serrage des genoux'],
    steps: [
      'Asseyez-vous, pieds à plat, une grosse serviette roulée entre les genoux.',
      'Pressez-la avec les genoux, environ à mi-force, pendant 5 secondes.',
      'Desserrez 3 secondes sans la laisser tomber.',
    ],
    formTips: ['Pressez autant des deux côtés et respirez.', 'Sentez l’effort à l’intérieur des cuisses.'],
    cautions: [
      'Arrêtez en cas de douleur à l’aine ou au pubis, surtout pendant ou après une grossesse.',
      'Avec une prothèse de hanche, consultez d’abord votre équipe soignante et gardez les genoux écartés par un gros rouleau.',
    ],
    smallerVersion: 'Pressez juste assez pour tenir la serviette.',
  },
  'towel-toe-curl': {
    name: 'Serviette avec les orteils',
    aliases: ['flexion des orteils', 'voûte plantaire'],
    steps: [
      'Asseyez-vous, le pied droit nu sur une serviette étalée.',
      'Repliez les orteils pour ramener la serviette vers le talon.',
      'Écartez les orteils, puis ramenez-la encore.',
      'Lissez la serviette et changez de pied.',
    ],
    formTips: [
      'Talon au sol, utilisez les cinq orteils.',
      'Sentez la voûte du pied se soulever ; un sol lisse facilite les choses.',
    ],
    cautions: [
      'En cas de crampe au pied, arrêtez et tirez doucement les orteils vers le haut.',
      'Retirez la serviette avant de vous lever pour ne pas glisser.',
    ],
    smallerVersion: 'Repliez et écartez les orteils sans déplacer la serviette.',
  },
  'assisted-sit-to-stand': {
    name: 'Assis-debout avec les mains',
    aliases: ['lever de chaise'],
    steps: [
      'Asseyez-vous vers l’avant du siège, les pieds un peu en arrière des genoux.',
      'Penchez-vous en avant et poussez sur les bords du siège pour vous lever complètement.',
      'Sentez la chaise derrière vos jambes, puis cherchez le siège avec les mains.',
      'Asseyez-vous lentement, en 3 secondes.',
    ],
    formTips: [
      'Le nez au-dessus des orteils avant de monter.',
      'Poussez surtout avec les jambes et expirez en vous levant.',
    ],
    cautions: [
      'Calez la chaise contre un mur, restez près d’un appui fixe et asseyez-vous en cas de vertige.',
      'Si les genoux ou les poignets font mal, prenez un siège plus haut et poussez sur les cuisses.',
      'Avec une prothèse de hanche, demandez à votre équipe soignante quelle hauteur de siège choisir et jusqu’où vous pencher.',
    ],
    smallerVersion: 'Posez un coussin ferme sur le siège pour partir de plus haut.',
  },
  'mini-squat': {
    name: 'Mini-squat avec appui',
    aliases: ['petite flexion des genoux', 'squat assisté'],
    steps: [
      'Tenez-vous debout, mains sur une table stable, pieds écartés de la largeur du bassin.',
      'Reculez les hanches et pliez un peu les genoux, en 2 secondes.',
      'Poussez dans les pieds pour vous redresser.',
    ],
    formTips: [
      'Genoux dans l’axe des orteils.',
      'Gardez les talons au sol, comme pour vous asseoir sur un tabouret haut.',
    ],
    cautions: [
      'Si les genoux font mal, pliez moins ; arrêtez si l’un d’eux se bloque ou se dérobe.',
      'Choisissez une table ou un plan de travail qui ne peut ni glisser ni basculer.',
    ],
    smallerVersion: 'Descendez à peine et appuyez davantage sur les mains.',
  },
  'heel-raise': {
    name: 'Montées sur pointes',
    aliases: ['mollets debout', 'élévation des talons'],
    steps: [
      'Placez-vous face au mur, mains dessus, pieds écartés de la largeur du bassin.',
      'Montez sur la pointe des deux pieds en 2 secondes.',
      'Restez une seconde en haut.',
      'Redescendez les talons en 3 secondes.',
    ],
    formTips: [
      'Montez à la verticale, descendez lentement.',
      'Gardez le poids sur les gros orteils pour que les chevilles ne partent pas en dehors.',
    ],
    cautions: [
      'Gardez les deux mains au mur et ne portez pas de chaussettes glissantes.',
      'Arrêtez en cas de douleur vive au mollet ou au-dessus du talon.',
    ],
    smallerVersion: 'Décollez les talons d’un doigt seulement.',
  },
  'toe-raise': {
    name: 'Relevés de pointes',
    aliases: ['releveurs du pied', 'tibial antérieur'],
    steps: [
      'Placez-vous de profil, une main au mur, pieds écartés de la largeur du bassin.',
      'Levez l’avant des deux pieds en 2 secondes, talons au sol.',
      'Reposez-les sans bruit en 3 secondes.',
    ],
    formTips: ['Buste droit, sans reculer les hanches.', 'Sentez l’effort à l’avant des tibias.'],
    cautions: [
      'Vous risquez de basculer en arrière : gardez la main au mur et le sol dégagé.',
      'En cas d’instabilité, tenez-vous à un plan de travail fixe ou faites-le sur une chaise.',
    ],
    smallerVersion: 'Levez l’avant d’un seul pied à la fois.',
  },
  'standing-side-leg-lift': {
    name: 'Jambe sur le côté debout',
    aliases: ['abduction de hanche debout', 'élévation latérale de jambe'],
    steps: [
      'Placez-vous de profil au mur, dos droit, la main gauche dessus.',
      'Levez un peu la jambe droite tendue sur le côté, en 2 secondes.',
      'Baissez-la en 3 secondes et recommencez.',
      'Faites demi-tour et changez de jambe.',
    ],
    formTips: [
      'Orteils vers l’avant, buste droit.',
      'Inutile de monter haut ; sentez l’effort sur le côté de la hanche.',
    ],
    cautions: [
      'Ne lâchez pas votre appui et posez le pied à la moindre instabilité.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant de lever la jambe sur le côté.',
    ],
    smallerVersion: 'Faites glisser le pied sur le côté et ramenez-le sans quitter le sol.',
  },
  'standing-leg-curl': {
    name: 'Flexion du genou debout',
    aliases: ['talon-fesse', 'ischio-jambiers debout'],
    steps: [
      'Placez-vous face au mur et posez-y les deux mains.',
      'Pliez le genou droit pour lever le talon derrière vous, environ à hauteur de genou.',
      'Tenez 2 secondes, puis redescendez en 3 secondes.',
      'Recommencez, puis passez à l’autre jambe.',
    ],
    formTips: ['Gardez les cuisses côte à côte.', 'Sentez l’effort à l’arrière de la cuisse, le genou d’appui souple.'],
    cautions: [
      'Levez moins le talon en cas de mal au genou ou de crampe à la cuisse.',
      'Gardez les mains au mur tant que vous êtes sur une jambe, et évitez les chaussettes glissantes.',
    ],
    smallerVersion: 'Levez le talon seulement à hauteur de l’autre cheville.',
  },
  'standing-hip-extension': {
    name: 'Extension de hanche debout',
    aliases: ['jambe en arrière', 'fessiers debout'],
    steps: [
      'Placez-vous face au mur, les deux mains dessus.',
      'Reculez un peu la jambe droite tendue en la décollant du sol.',
      'Tenez 2 secondes, puis reposez-la.',
      'Recommencez lentement, puis changez de jambe.',
    ],
    formTips: ['Levez avec la fesse, sans cambrer.', 'Gardez le buste droit ; le mouvement est petit.'],
    cautions: [
      'Levez moins si le bas du dos fait mal, et arrêtez si la douleur descend dans la jambe.',
      'Gardez le contact avec le mur, sur un sol non glissant.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant d’amener la jambe en arrière.',
    ],
    smallerVersion: 'Faites glisser les orteils vers l’arrière au lieu de les lever.',
  },
  'glute-bridge': {
    name: 'Pont fessier',
    aliases: ['relevé de bassin', 'demi-pont'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, pieds écartés de la largeur du bassin, bras le long du corps.',
      'Levez le bassin en 2 secondes pour aligner épaules, hanches et genoux.',
      'Tenez 2 secondes.',
      'Redescendez sur le tapis en 3 secondes.',
    ],
    formTips: [
      'Poussez dans les talons, serrez les fesses.',
      'Gardez les côtes basses, sans poids sur la nuque.',
      'En cas de crampe aux cuisses, rapprochez les pieds.',
    ],
    cautions: [
      'Montez moins si le dos pince, et arrêtez si la douleur descend dans la jambe.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, restez peu de temps sur le dos et tournez-vous sur le côté en cas de malaise.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant de lever le bassin ou d’aller au sol.',
    ],
    smallerVersion: 'Décollez à peine le bassin du tapis.',
  },
  clamshell: {
    name: 'Le coquillage',
    aliases: ['clamshell', 'palourde', 'moyen fessier'],
    steps: [
      'Allongez-vous sur le côté gauche, la tête sur le bras, hanches et genoux pliés.',
      'Pieds joints, levez le genou droit en 2 secondes.',
      'Baissez-le en le retenant, et recommencez.',
      'Tournez-vous de l’autre côté et changez de jambe.',
    ],
    formTips: [
      'Hanches l’une sur l’autre, sans rouler en arrière.',
      'Sentez l’effort en haut de la fesse, sur le côté.',
    ],
    cautions: [
      'Avec une prothèse de hanche, consultez d’abord votre équipe soignante et gardez un oreiller entre les genoux.',
      'Si l’appui sur la hanche fait mal, ajoutez un coussin ou arrêtez.',
    ],
    smallerVersion: 'Écartez les genoux de quelques doigts seulement.',
  },
  'neck-press': {
    name: 'Pression douce du cou',
    aliases: ['isométrie cervicale', 'renforcer le cou'],
    steps: [
      'Asseyez-vous le dos droit et posez une paume sur le front.',
      'Pressez légèrement la tête contre elle 5 secondes, sans bouger.',
      'Relâchez, puis pressez de même l’arrière de la tête contre la paume.',
      'Recommencez sur le côté droit de la tête, puis sur le gauche.',
    ],
    formTips: [
      'N’utilisez qu’un quart de votre force.',
      'Gardez la tête immobile, la mâchoire détendue et le souffle libre.',
    ],
    cautions: [
      'Arrêtez aussitôt en cas de vertige, de mal de tête ou de fourmillements dans un bras.',
      'En cas de blessure au cou ou d’hypertension, consultez d’abord un médecin.',
    ],
    smallerVersion: 'Pressez contre le bout de deux doigts, 2 secondes seulement.',
  },
  'sit-to-stand': {
    name: 'Assis-debout sans les mains',
    aliases: ['lever de chaise', 'squat sur chaise'],
    steps: [
      'Asseyez-vous, bras croisés sur la poitrine, les pieds un peu en arrière des genoux.',
      'Penchez-vous en avant et levez-vous complètement en 2 secondes.',
      'Reculez les hanches vers le siège.',
      'Asseyez-vous en douceur en 3 secondes.',
    ],
    formTips: ['Descendez sans vous laisser tomber.', 'Gardez les genoux écartés, dans l’axe des pieds.'],
    cautions: [
      'Calez la chaise contre un mur, près d’un appui fixe ; aidez-vous des mains en cas d’instabilité.',
      'Si les genoux font mal, rehaussez le siège avec un coussin ferme.',
      'Avec une prothèse de hanche, respectez les limites de flexion fixées par votre équipe soignante.',
    ],
    smallerVersion: 'Prenez un siège plus haut et poussez sur les cuisses pour vous lever.',
  },
  squat: {
    name: 'Squat',
    aliases: ['flexion des jambes', 'accroupissement'],
    steps: [
      'Tenez-vous debout, pieds écartés de la largeur des épaules.',
      'Tendez les bras devant et reculez les hanches en 3 secondes, pas plus bas qu’une chaise.',
      'Gardez les talons au sol et le dos long.',
      'Remontez en 2 secondes.',
    ],
    formTips: ['Fesses en arrière, genoux dans l’axe des pieds.', 'Inspirez en descendant, expirez en remontant.'],
    cautions: [
      'Si les genoux font mal, descendez moins bas.',
      'Penchez-vous moins si le dos fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Avec une prothèse de hanche, demandez à votre équipe soignante jusqu’où descendre.',
    ],
    smallerVersion: 'Tenez-vous à un plan de travail et descendez deux fois moins bas.',
  },
  'wall-sit': {
    name: 'La chaise au mur',
    aliases: ['chaise murale', 'wall sit'],
    steps: [
      'Adossez-vous à un mur, pieds écartés de la largeur du bassin, un pas devant vous.',
      'Glissez environ à mi-chemin de la position assise, tibias verticaux.',
      'Tenez 10 secondes.',
      'Remontez et reposez-vous 3 secondes avant de recommencer.',
    ],
    formTips: [
      'Genoux au-dessus des chevilles, et respirez.',
      'Poussez dans les talons et sentez les cuisses travailler.',
    ],
    cautions: [
      'Restez plus haut sur le mur si les genoux font mal.',
      'Portez des chaussures antidérapantes pour que les pieds ne glissent pas.',
      'Ne bloquez jamais votre respiration, surtout en cas d’hypertension.',
    ],
    smallerVersion: 'Descendez d’une largeur de main seulement et tenez 5 secondes.',
  },
  'straight-leg-raise': {
    name: 'Élévation jambe tendue',
    aliases: ['lever de jambe tendue', 'quadriceps allongé'],
    steps: [
      'Allongez-vous sur le dos, genou gauche plié, jambe droite tendue.',
      'Contractez la cuisse droite et levez la jambe en 2 secondes, moins haut que le genou plié.',
      'Tenez 3 secondes, puis redescendez en 3 secondes.',
      'Recommencez, puis passez à la jambe gauche.',
    ],
    formTips: ['Tendez bien le genou avant de lever.', 'Gainez le ventre pour que le dos ne bouge pas.'],
    cautions: [
      'Levez moins si le dos se creuse ou fait mal ; arrêtez si une douleur vive descend dans la jambe.',
      'Avec une prothèse de hanche, ne le faites qu’avec l’accord de votre équipe soignante.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, choisissez plutôt un exercice de jambes sur chaise.',
    ],
    smallerVersion: 'Décollez à peine le talon et reposez-le aussitôt.',
  },
  'side-lying-leg-lift': {
    name: 'Élévation de jambe sur le côté',
    aliases: ['abduction de hanche allongé', 'abducteurs'],
    steps: [
      'Allongez-vous sur le côté gauche, la tête sur le bras, le genou du dessous plié.',
      'Levez la jambe droite tendue à mi-hauteur, dans l’axe du corps.',
      'Tenez 2 secondes et redescendez en 3 secondes.',
      'Recommencez, puis retournez-vous et changez de jambe.',
    ],
    formTips: [
      'Orteils vers l’avant, pas vers le plafond.',
      'Gardez les hanches l’une sur l’autre et sentez l’extérieur de la hanche travailler.',
    ],
    cautions: [
      'Avec une prothèse de hanche, consultez d’abord votre équipe soignante et ne laissez pas la jambe du dessus croiser l’autre.',
      'Arrêtez en cas de douleur vive sur le côté de l’une ou l’autre hanche.',
    ],
    smallerVersion: 'Pliez le genou du dessus et levez-le seulement à hauteur de hanche.',
  },
  'inner-thigh-lift': {
    name: 'Adducteurs sur le côté',
    aliases: ['intérieur des cuisses', 'adduction de hanche'],
    steps: [
      'Allongez-vous sur le côté droit, la tête sur le bras.',
      'Posez le pied gauche à plat devant la cuisse droite.',
      'Levez la jambe droite tendue d’environ une main, tenez 2 secondes et reposez-la.',
      'Recommencez, puis retournez-vous et changez de jambe.',
    ],
    formTips: ['Guidez avec l’intérieur du talon, bassin fixe.', 'Expirez en levant ; le mouvement est petit.'],
    cautions: [
      'À éviter avec une prothèse de hanche, car les jambes se croisent.',
      'Arrêtez si l’aine ou le pubis fait mal, surtout pendant ou après une grossesse.',
    ],
    smallerVersion: 'Posez le genou du dessus sur un coussin et levez à peine la jambe du dessous.',
  },
  'hip-hinge': {
    name: 'Charnière de hanche',
    aliases: ['good morning', 'hip hinge'],
    steps: [
      'Tenez-vous debout, pieds écartés de la largeur du bassin, genoux souples, mains au pli des hanches.',
      'Reculez les hanches en 3 secondes, jusqu’à pencher le buste environ à moitié.',
      'Serrez les fesses et redressez-vous en 2 secondes.',
    ],
    formTips: ['Bougez depuis les hanches, le dos long.', 'Sentez l’arrière des cuisses, la nuque dans l’axe du dos.'],
    cautions: [
      'Penchez-vous moins si le dos fait mal, et arrêtez si la douleur descend dans la jambe.',
      'En cas d’ostéoporose ou de prothèse de hanche, limitez le mouvement et n’arrondissez jamais le dos.',
    ],
    smallerVersion: 'Glissez les mains sur les cuisses et penchez-vous juste un peu.',
  },
  'desk-push-up': {
    name: 'Pompes sur table',
    aliases: ['pompes inclinées', 'pompes au bureau'],
    steps: [
      'Posez les mains au bord d’une table fixe, écartées de la largeur des épaules.',
      'Reculez les pieds jusqu’à former une ligne inclinée avec le corps.',
      'Pliez les coudes en 2 secondes pour approcher la poitrine du bord.',
      'Poussez pour remonter.',
    ],
    formTips: [
      'Poitrine et bassin descendent ensemble.',
      'Dirigez les coudes vers l’arrière plutôt qu’en dehors, et expirez en poussant.',
    ],
    cautions: [
      'Vérifiez que ni la table ni vos pieds ne peuvent glisser.',
      'Si les poignets ou les épaules font mal, rapprochez-vous et descendez moins.',
    ],
    smallerVersion: 'Prenez un plan de travail plus haut et pliez les coudes à moitié seulement.',
  },
  'knee-push-up': {
    name: 'Pompes sur les genoux',
    aliases: ['pompes à genoux', 'pompes faciles'],
    steps: [
      'À quatre pattes, avancez les mains pour aligner tête, hanches et genoux.',
      'Descendez la poitrine en 2 secondes, jusqu’à environ une main du tapis.',
      'Poussez jusqu’à tendre les bras.',
    ],
    formTips: [
      'Gardez le bassin aligné en descendant.',
      'Dirigez les coudes en diagonale vers l’arrière et expirez en remontant.',
    ],
    cautions: [
      'Si les poignets ou les épaules font mal, descendez moins ou utilisez un mur.',
      'Placez une serviette pliée sous les genoux.',
      'Pendant ou après une grossesse, arrêtez si le ventre bombe sur sa ligne médiane.',
    ],
    smallerVersion: 'Gardez les hanches au-dessus des genoux et descendez à peine.',
  },
  'prone-w-lift': {
    name: 'Le W sur le ventre',
    aliases: ['relevé en W', 'trapèzes inférieurs'],
    steps: [
      'Allongez-vous sur le ventre, le front sur une serviette pliée, les bras en W.',
      'Rapprochez les omoplates pour soulever un peu les mains et les coudes.',
      'Tenez 3 secondes, puis reposez-les.',
    ],
    formTips: ['La tête et les jambes restent posées.', 'Éloignez les épaules des oreilles en soulevant.'],
    cautions: [
      'Levez moins si une épaule pince, et arrêtez en cas de mal au cou, de vertige ou de fourmillements.',
      'Pendant la grossesse, serrez plutôt les omoplates en position assise.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant de vous allonger au sol sur le ventre.',
    ],
    smallerVersion: 'Laissez les mains sur le tapis et bougez seulement les omoplates.',
  },
  'split-squat': {
    name: 'Fente statique avec appui',
    aliases: ['split squat', 'fente sur place'],
    steps: [
      'Placez-vous de profil, la main gauche au mur.',
      'Posez le pied droit un grand pas devant le gauche et levez le talon arrière.',
      'Pliez les deux genoux pour descendre à mi-hauteur en 2 secondes, puis remontez.',
      'Recommencez, puis faites demi-tour et changez de jambe.',
    ],
    formTips: [
      'Descendez à la verticale, genou avant au-dessus du pied.',
      'Gardez les pieds écartés de la largeur du bassin et poussez dans le talon avant.',
    ],
    cautions: [
      'Si un genou fait mal, descendez moins bas.',
      'Gardez la main au mur et raccourcissez le pas si vous vacillez.',
      'Avec une prothèse de hanche ou de genou, consultez votre équipe soignante avant de faire des fentes.',
    ],
    smallerVersion: 'Faites un pas plus court et pliez à peine les genoux.',
  },
  'push-up': {
    name: 'Pompes classiques',
    aliases: ['pompes complètes', 'push-up'],
    steps: [
      'À quatre pattes, reculez les pieds jusqu’à la planche bras tendus.',
      'Descendez le corps aligné en 2 secondes, jusqu’à avoir les coudes à angle droit.',
      'Repoussez le sol pour remonter.',
    ],
    formTips: ['Une seule ligne de la tête aux talons.', 'Gardez les coudes vers l’arrière et expirez en poussant.'],
    cautions: [
      'Posez les genoux si le dos se creuse ou fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Si les poignets ou les épaules font mal, utilisez plutôt une table ou un mur.',
      'Pendant ou après une grossesse, arrêtez si le ventre bombe ou en cas de pesanteur pelvienne.',
    ],
    smallerVersion: 'Posez les genoux sur le tapis et descendez à moitié seulement.',
  },
  'reverse-lunge': {
    name: 'Fente arrière',
    aliases: ['fentes arrière alternées'],
    steps: [
      'Tenez-vous debout, dos droit, mains sur les hanches.',
      'Faites un grand pas en arrière du pied droit.',
      'Pliez les deux genoux en 2 secondes, sans poser le genou arrière.',
      'Poussez sur le pied avant pour remonter, puis reculez le pied gauche.',
    ],
    formTips: [
      'Talon avant au sol, poitrine haute.',
      'Reculez dans l’axe pour garder les pieds écartés de la largeur du bassin.',
    ],
    cautions: [
      'Si les genoux font mal, raccourcissez le pas et descendez moins.',
      'Dégagez le sol derrière vous et restez à portée d’un mur.',
      'Avec une prothèse de hanche ou de genou, à éviter sans l’accord de votre équipe soignante.',
    ],
    smallerVersion: 'Appuyez-vous au mur et pointez le pied derrière, en pliant à peine les genoux.',
  },
  'side-lunge': {
    name: 'Fente latérale',
    aliases: ['fente sur le côté'],
    steps: [
      'Tenez-vous debout, mains jointes devant la poitrine.',
      'Faites un grand pas à droite et reculez les hanches au-dessus du pied droit, jambe gauche tendue.',
      'Poussez pour revenir au centre.',
      'Partez à gauche et alternez, environ 4 secondes par côté.',
    ],
    formTips: [
      'Hanches en arrière, les deux pieds à plat.',
      'Le genou plié pointe dans la même direction que son pied.',
    ],
    cautions: [
      'Si le genou ou l’aine fait mal, raccourcissez le pas ; avec une prothèse de hanche, consultez d’abord votre équipe soignante.',
      'Gardez la poitrine plus haute si le dos fait mal ; arrêtez si la douleur descend dans la jambe.',
      'Choisissez un sol dégagé et non glissant, avec un appui fixe à portée de main.',
    ],
    smallerVersion: 'Laissez les pieds écartés et passez doucement d’un côté à l’autre.',
  },
  'single-leg-bridge': {
    name: 'Pont sur une jambe',
    aliases: ['pont fessier unilatéral'],
    steps: [
      'Allongez-vous sur le dos, le genou droit plié et ce pied à plat.',
      'Tendez la jambe gauche en gardant les cuisses côte à côte.',
      'Poussez dans le talon droit pour lever le bassin dans l’axe du corps.',
      'Redescendez en 3 secondes et recommencez.',
      'Reposez les deux pieds, puis changez de jambe.',
    ],
    formTips: ['Gardez le bassin bien horizontal.', 'Levez avec la fesse et expirez en montant.'],
    cautions: [
      'Utilisez les deux pieds en cas de mal de dos ou de crampe à la cuisse ; arrêtez si la douleur descend dans la jambe.',
      'À éviter pendant la grossesse après 16 semaines d’aménorrhée ; après un accouchement, arrêtez si le ventre bombe.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant de lever le bassin ou d’aller au sol.',
    ],
    smallerVersion: 'Gardez les orteils du pied libre sur le tapis et montez moins haut.',
  },
  'single-leg-heel-raise': {
    name: 'Montée sur une pointe',
    aliases: ['mollet sur une jambe'],
    steps: [
      'Placez-vous face au mur, les deux mains dessus, et levez le pied gauche derrière vous.',
      'Montez sur la pointe du pied droit en 2 secondes, genou tendu.',
      'Redescendez le talon en 3 secondes et recommencez.',
      'Reposez les deux pieds et changez de jambe.',
    ],
    formTips: [
      'Montez sur le gros orteil, retenez la descente.',
      'Servez-vous du mur pour l’équilibre, sans pousser dessus.',
    ],
    cautions: [
      'Gardez les mains au mur et posez l’autre pied si la cheville vacille.',
      'Arrêtez à toute douleur vive au mollet ou au talon ; après une lésion du tendon d’Achille, consultez d’abord.',
    ],
    smallerVersion: 'Montez sur les deux pieds et portez un peu plus de poids sur un seul à la descente.',
  },
  'half-kneel-to-stand': {
    name: 'Se relever en chevalier servant',
    aliases: ['se relever du sol', 'relevé sur un genou'],
    steps: [
      'Agenouillez-vous face à une chaise calée contre un mur, les mains sur le siège.',
      'Posez le pied droit à plat devant et ancrez les orteils du pied gauche au sol.',
      'Penchez-vous en avant et poussez pour vous lever en 3 secondes.',
      'Reculez le pied gauche et descendez ce genou en 4 secondes.',
      'Recommencez, puis changez de jambe.',
    ],
    formTips: [
      'Amenez d’abord le poids sur le pied avant.',
      'Partagez l’effort entre les mains et les jambes, et posez le genou en douceur.',
    ],
    cautions: [
      'Ayez quelqu’un près de vous si vous doutez de pouvoir vous relever, et faites une pause en cas de vertige.',
      'Protégez le genou, et appuyez-vous sur les avant-bras si les poignets font mal.',
      'En cas de mal au genou, de prothèse articulaire ou de chute récente, consultez d’abord un kiné.',
    ],
    smallerVersion: 'Agenouillez-vous sur un coussin épais et ferme pour partir de plus haut.',
  },
};
