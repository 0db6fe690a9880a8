import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  language: 'Idioma',
  sections: {
    blocking: 'Movimientos que evitar',
    data: 'Mis datos',
  },
  skipBlocked: {
    title: 'Omitir pasos bloqueados',
    description: 'En las rutinas. Tus planes siempre los omiten.',
  },
  backup: {
    export: 'Exportar una copia',
    exportDescription: 'Un archivo para guardar o llevar a otro teléfono',
    exportFailed: 'No se pudo exportar la copia. Revisa el espacio libre e inténtalo de nuevo.',
    import: 'Importar una copia',
    importDescription: 'Revisa qué contiene antes de cambiar nada',
    summaryTitle: '¿Restaurar esta copia?',
    exportedOn: 'Exportada el %{date}',
    favourites: 'Favoritos',
    menus: 'Planes',
    sessions: 'Sesiones del historial',
    blocked: 'Ejercicios bloqueados',
    replaceWarning:
      'Se reemplazarán los favoritos, los planes, el historial, los bloqueos y los ajustes de este teléfono.',
    confirm: 'Reemplazar mis datos',
    restoring: 'Restaurando…',
    restored: 'Copia restaurada',
    errorTitle: 'No se puede importar este archivo',
    unchanged: 'Tus datos no han cambiado.',
    chooseAnother: 'Elegir otro archivo',
    errors: {
      tooLarge: 'El archivo supera los %{megabytes} MB, el límite de una copia.',
      unreadable: 'No se pudo leer el archivo como texto. Si está en la nube, descárgalo primero.',
      wrongEncoding: 'El archivo no es texto UTF-8. Usa la copia original o guárdalo de nuevo como UTF-8.',
      truncated: 'El archivo está incompleto o dañado. Cópialo o expórtalo de nuevo.',
      foreign: 'No es una copia de Yururi. Busca un archivo cuyo nombre empiece por «yururi-backup».',
      newer: 'Esta copia es de una versión más reciente de Yururi. Actualiza la app y vuelve a importarla.',
      invalidValue: 'Falta un valor en la copia o no es válido: %{path}',
    },
    menuErrors: {
      emptyName: 'Un plan de la copia no tiene nombre.',
      nameTooLong: 'El nombre del plan «%{name}» supera los %{max} caracteres.',
      duplicateName: 'Hay más de un plan llamado «%{name}».',
      tooManyItems: 'El plan «%{name}» tiene más de %{max} ejercicios.',
      invalidSeconds: 'Cada ejercicio del plan «%{name}» debe durar de %{min} a %{max} segundos enteros.',
      invalidRestSeconds: 'Cada descanso del plan «%{name}» debe durar de %{min} a %{max} segundos enteros.',
    },
  },
  reset: {
    title: 'Restablecer mis datos',
    confirmTitle: '¿Restablecer tus datos?',
    confirmMessage:
      'Se borrarán tus favoritos, planes, historial, bloqueos, ajustes y vídeos descargados. No se puede deshacer. Si quieres conservarlos, exporta antes una copia.',
    confirm: 'Borrar todo',
    done: 'Tus datos se han restablecido',
  },
  about: {
    title: 'Acerca de',
    description: 'Seguridad, privacidad y licencias',
    subtitle: 'Guía de ejercicio en casa',
    version: 'Versión %{version}',
    exercises: 'Ejercicios',
    videos: 'Vídeos',
    courses: 'Rutinas',
    safety: 'Muévete con seguridad',
    notTreatment:
      'Yururi ofrece ejercicio general, no tratamiento. Sus ejercicios, rutinas y traducciones los escribió un modelo de IA y no han pasado una revisión clínica.',
    emergency: {
      title: 'Para y busca atención médica ya',
      chest: 'Dolor en el pecho, mareo o mucha falta de aire',
      nerves:
        'Dolor de espalda con entumecimiento en genitales o glúteos, o con problemas nuevos de vejiga o intestino',
      legs: 'Dolor de espalda con dolor, debilidad o entumecimiento en ambas piernas, o tras un accidente grave',
    },
    seeDoctor: {
      title: 'Para y consulta pronto a un médico',
      joints: 'Dolor articular o muscular que no cede. Una leve molestia al día siguiente es normal.',
      back: 'Dolor de espalda con fiebre, o que empeora al acostarte y te altera el sueño',
      knee: 'Una rodilla lesionada, caliente, roja o hinchada, o que no aguanta tu peso',
    },
    askFirst: {
      title: 'Consulta a un médico antes de empezar',
      conditions: 'Si tienes síntomas nuevos sin explicación, latido irregular, un coágulo o una hernia dolorosa',
      recovery: 'Tras una caída o una cirugía ocular recientes, o con prótesis de cadera',
      bonesAndEyes: 'Si tienes osteoporosis o glaucoma, ya que algunos movimientos no te convienen',
      pregnancy:
        'En el embarazo, pues ninguna rutina está pensada para esa etapa. Tras el parto, haz solo bajo impacto al menos 3 meses.',
    },
    everyday:
      'Descansa si no te sientes bien y respira mientras te mueves. Si llevas mucho tiempo sin actividad, pide compañía la primera vez que trabajes el equilibrio.',
    privacy: {
      title: 'Privacidad',
      localTitle: 'Sin cuenta ni rastreo',
      local:
        'Tus favoritos, planes, historial y ajustes se guardan en este teléfono. Yururi no los sube a ningún sitio.',
      videosTitle: 'Conexión solo para los vídeos',
      videos: 'Como en cualquier descarga, el servidor de vídeos ve tu dirección IP y qué archivos pides.',
      backupsTitle: 'Copias de seguridad',
      backups:
        'Una copia exportada no va cifrada y solo llega adonde tú la envíes. En iPhone y iPad, tu copia de iCloud o de tu equipo también puede incluir tus datos.',
    },
  },
  licences: {
    title: 'Licencias',
    introduction: 'Yururi usa estas fuentes y bibliotecas de código abierto. Toca una para leer su licencia.',
  },
};
