import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  language: 'Langue',
  sections: {
    blocking: 'Mouvements à éviter',
    data: 'Mes données',
  },
  skipBlocked: {
    title: 'Ignorer les étapes bloquées',
    description: 'Dans les séances. Vos programmes les ignorent toujours.',
  },
  backup: {
    export: 'Exporter une sauvegarde',
    exportDescription: 'Un fichier à garder ou à transférer sur un autre téléphone',
    exportFailed: 'Impossible d’exporter la sauvegarde. Vérifiez l’espace libre et réessayez.',
    import: 'Importer une sauvegarde',
    importDescription: 'Voyez son contenu avant toute modification',
    summaryTitle: 'Restaurer cette sauvegarde ?',
    exportedOn: 'Exportée le %{date}',
    favourites: 'Favoris',
    menus: 'Programmes',
    sessions: 'Séances de l’historique',
    blocked: 'Exercices bloqués',
    replaceWarning: 'Les favoris, programmes, historique, blocages et réglages de ce téléphone seront remplacés.',
    confirm: 'Remplacer mes données',
    restoring: 'Restauration…',
    restored: 'Sauvegarde restaurée',
    errorTitle: 'Impossible d’importer ce fichier',
    unchanged: 'Vos données n’ont pas été modifiées.',
    chooseAnother: 'Choisir un autre fichier',
    errors: {
      tooLarge: 'Le fichier dépasse %{megabytes} Mo, la limite d’une sauvegarde.',
      unreadable: 'Le fichier n’a pas pu être lu comme du texte. S’il est dans le cloud, téléchargez-le d’abord.',
      wrongEncoding:
        'Le fichier n’est pas du texte UTF-8. Utilisez la sauvegarde d’origine ou réenregistrez-le en UTF-8.',
      truncated: 'Le fichier est incomplet ou endommagé. Copiez-le ou exportez-le à nouveau.',
      foreign: 'Ce n’est pas une sauvegarde Yururi. Cherchez un fichier dont le nom commence par « yururi-backup ».',
      newer: 'Cette sauvegarde provient d’une version plus récente de Yururi. Mettez l’app à jour, puis réimportez-la.',
      invalidValue: 'Une valeur de la sauvegarde est absente ou non valide : %{path}',
    },
    menuErrors: {
      emptyName: 'Un programme de la sauvegarde n’a pas de nom.',
      nameTooLong: 'Le nom du programme « %{name} » dépasse %{max} caractères.',
      duplicateName: 'Plusieurs programmes s’appellent « %{name} ».',
      tooManyItems: 'Le programme « %{name} » contient plus de %{max} exercices.',
      invalidSeconds: 'Chaque exercice du programme « %{name} » doit durer de %{min} à %{max} secondes entières.',
      invalidRestSeconds: 'Chaque repos du programme « %{name} » doit durer de %{min} à %{max} secondes entières.',
    },
  },
  reset: {
    title: 'Réinitialiser mes données',
    confirmTitle: 'Réinitialiser vos données ?',
    confirmMessage:
      'Vos favoris, programmes, historique, blocages, réglages et vidéos téléchargées seront supprimés. C’est irréversible. Pour les conserver, exportez d’abord une sauvegarde.',
    confirm: 'Tout supprimer',
    done: 'Vos données ont été réinitialisées',
  },
  about: {
    title: 'À propos',
    description: 'Sécurité, confidentialité et licences',
    subtitle: 'Guide d’exercices à la maison',
    version: 'Version %{version}',
    exercises: 'Exercices',
    videos: 'Vidéos',
    courses: 'Séances',
    safety: 'Bouger en sécurité',
    notTreatment:
      'Yururi propose des exercices généraux, pas un traitement. Ses exercices, séances et traductions ont été rédigés par un modèle d’IA et n’ont pas fait l’objet d’une validation clinique.',
    emergency: {
      title: 'Arrêtez et consultez en urgence',
      chest: 'Douleur dans la poitrine, vertiges ou fort essoufflement',
      nerves:
        'Mal de dos avec engourdissement des parties génitales ou des fesses, ou nouveaux troubles urinaires ou intestinaux',
      legs: 'Mal de dos avec douleur, faiblesse ou engourdissement des deux jambes, ou après un accident grave',
    },
    seeDoctor: {
      title: 'Arrêtez et consultez rapidement',
      joints: 'Douleur articulaire ou musculaire qui persiste. De légères courbatures le lendemain sont normales.',
      back: 'Mal de dos avec fièvre, ou qui s’aggrave en position allongée et perturbe le sommeil',
      knee: 'Genou blessé, chaud, rouge ou gonflé, ou qui ne supporte pas votre poids',
    },
    askFirst: {
      title: 'Demandez un avis médical avant de commencer',
      conditions:
        'En cas de nouveaux symptômes inexpliqués, de rythme cardiaque irrégulier, de caillot ou de hernie douloureuse',
      recovery: 'Après une chute récente ou une opération récente des yeux, ou avec une prothèse de hanche',
      bonesAndEyes: 'En cas d’ostéoporose ou de glaucome, car certains mouvements sont déconseillés',
      pregnancy:
        'Pendant la grossesse, car aucune séance n’est conçue pour cette période. Après l’accouchement, restez en faible impact au moins 3 mois.',
    },
    everyday:
      'Reposez-vous si vous ne vous sentez pas bien et respirez pendant l’effort. Après une longue inactivité, faites-vous accompagner pour vos premiers exercices d’équilibre.',
    privacy: {
      title: 'Confidentialité',
      localTitle: 'Ni compte, ni pistage',
      local:
        'Vos favoris, programmes, historique et réglages sont stockés sur ce téléphone. Yururi ne les envoie nulle part.',
      videosTitle: 'En ligne uniquement pour les vidéos',
      videos: 'Comme pour tout téléchargement, le serveur vidéo voit votre adresse IP et les fichiers demandés.',
      backupsTitle: 'Sauvegardes',
      backups:
        'Une sauvegarde exportée n’est pas chiffrée et ne va que là où vous l’envoyez. Sur iPhone et iPad, votre sauvegarde iCloud ou sur ordinateur peut aussi contenir vos données.',
    },
  },
  licences: {
    title: 'Licences',
    introduction: 'Yururi utilise ces polices et bibliothèques open source. Touchez-en une pour lire sa licence.',
  },
};
