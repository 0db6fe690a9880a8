import type { ExerciseTextById } from '../../catalogueText';

export const breathingRelaxation: ExerciseTextById = {
  'belly-breathing': {
    name: 'Respiración abdominal',
    aliases: ['respiración diafragmática'],
    steps: [
      'Acuéstate boca arriba, con las rodillas dobladas, una mano en el pecho y otra en el abdomen.',
      'Inhala por la nariz de modo que suba la mano del abdomen.',
      'Exhala despacio y siente cómo baja.',
      'Sigue a tu ritmo, sin esfuerzo.',
    ],
    formTips: [
      'Deja que suba el abdomen, no el pecho.',
      'Las respiraciones pueden ser pequeñas; no hace falta llenar los pulmones.',
    ],
    cautions: [
      'Si te mareas, vuelve a tu respiración normal.',
      'Pasadas las 16 semanas de embarazo, respira así en una silla o acuéstate de lado.',
      'Con prótesis de cadera, acuéstate en una cama firme o quédate en una silla.',
    ],
    smallerVersion: 'Nota solo cómo se mueve la mano, sin cambiar la respiración.',
  },
  'long-exhale-breathing': {
    name: 'Exhalación larga',
    aliases: ['labios fruncidos', 'respiración relajante'],
    steps: [
      'Siéntate con la espalda apoyada y los hombros relajados.',
      'Inhala por la nariz unos 3 segundos.',
      'Exhala unos 6 segundos con los labios suavemente fruncidos.',
      'Empieza la siguiente respiración sin pausa.',
    ],
    formTips: ['Sopla suave, como si enfriaras la sopa.', 'Acorta la cuenta en vez de forzar para terminarla.'],
    cautions: ['Vuelve a tu respiración habitual si te mareas o te falta el aire.'],
    smallerVersion: 'Inhala 2 segundos y exhala 3.',
  },
  'side-rib-breathing': {
    name: 'Respiración costal',
    aliases: ['respiración lateral', 'expansión torácica'],
    steps: [
      'Siéntate con la espalda recta y rodea con las manos las costillas bajas.',
      'Inhala y siente cómo las costillas se abren hacia las manos.',
      'Exhala y siente cómo se cierran.',
      'Sigue con respiraciones lentas y cómodas.',
    ],
    formTips: [
      'Respira hacia los lados, con los hombros bajos.',
      'No aprietes con las manos, para que las costillas puedan moverse.',
    ],
    cautions: [
      'Vuelve a respirar con normalidad si te mareas.',
      'Si te duele el pecho al inhalar, para y busca atención médica.',
    ],
    smallerVersion: 'Deja las manos en el regazo e intercala respiraciones normales entre las amplias.',
  },
  'tense-and-release': {
    name: 'Tensar y soltar',
    aliases: ['relajación muscular progresiva', 'Jacobson'],
    steps: [
      'Acuéstate cómodamente boca arriba con los brazos a los lados.',
      'Tensa un poco los pies 5 segundos y déjalos sueltos durante 10.',
      'Haz lo mismo con los muslos, luego las manos y luego los hombros.',
      'Descansa y nota cómo se siente tu cuerpo.',
    ],
    formTips: ['Tensa con suavidad, sin dejar de respirar.', 'Suelta al exhalar y nota la diferencia.'],
    cautions: [
      'Omite cualquier zona lesionada o propensa a calambres.',
      'Pasadas las 16 semanas de embarazo, acuéstate de lado para hacerlo.',
      'Con prótesis de cadera, acuéstate en una cama firme o quédate en una silla.',
    ],
    smallerVersion: 'Tensa y suelta solo las manos.',
  },
  'body-scan': {
    name: 'Escaneo corporal',
    aliases: ['body scan', 'savasana', 'meditación'],
    steps: [
      'Acuéstate cómodamente boca arriba con los ojos cerrados o entornados.',
      'Nota los pies y deja que pesen.',
      'Lleva despacio la atención por las piernas, la espalda, los brazos y los hombros hasta la cara.',
      'Abre los ojos y ponte de lado antes de levantarte.',
    ],
    formTips: [
      'Si la mente se distrae, tráela con suavidad.',
      'No tienes que cambiar nada; una almohada bajo las rodillas puede ser agradable.',
    ],
    cautions: [
      'Si centrarte en el cuerpo te da ansiedad, abre los ojos y mira a tu alrededor.',
      'Pasadas las 16 semanas de embarazo, descansa de lado con una almohada entre las rodillas.',
      'Con prótesis de cadera, descansa en una cama y consulta a tu equipo médico antes de ponerte de lado.',
    ],
    smallerVersion: 'Nota solo los pies y las manos durante unas respiraciones.',
  },
  'distance-gaze': {
    name: 'Mirar a lo lejos',
    aliases: ['descanso visual', 'regla 20-20-20'],
    steps: [
      'Siéntate cómodamente y aparta la vista de la pantalla.',
      'Elige algo al fondo de la habitación o al otro lado de la ventana.',
      'Descansa ahí la mirada al menos 20 segundos, parpadeando despacio.',
    ],
    formTips: ['Cierra del todo los párpados al parpadear.', 'Relaja la frente en vez de entrecerrar los ojos.'],
    cautions: [
      'Nunca mires al sol ni a una luz intensa.',
      'Consulta pronto a un médico si tienes dolor en los ojos o un cambio repentino en la vista.',
    ],
    smallerVersion: 'Cierra los ojos unas respiraciones y luego mira al fondo de la habitación.',
  },
  'eye-palming': {
    name: 'Palmas sobre los ojos',
    aliases: ['palming', 'relajación ocular'],
    steps: [
      'Siéntate ante una mesa y frota las palmas hasta calentarlas.',
      'Apoya los codos en la mesa y cierra los ojos.',
      'Cubre los ojos con las manos ahuecadas y respira despacio.',
      'Baja las manos y abre los ojos poco a poco.',
    ],
    formTips: [
      'Apoya las manos en los huesos que rodean los ojos.',
      'Afloja la mandíbula y los hombros en la oscuridad.',
    ],
    cautions: [
      'Usa las manos limpias, quítate las gafas y nunca presiones los ojos.',
      'Con una infección o una cirugía ocular reciente, no acerques las manos y solo cierra los ojos.',
    ],
    smallerVersion: 'Cierra los ojos sin más, con las manos en el regazo.',
  },
  'jaw-release': {
    name: 'Relajación de mandíbula',
    aliases: ['soltar la mandíbula', 'ATM'],
    steps: [
      'Siéntate con la espalda recta y apoya la punta de la lengua detrás de los dientes delanteros de arriba.',
      'Deja que la mandíbula se abra el ancho de un dedo en 3 segundos.',
      'Cierra los labios con los dientes algo separados.',
      'Respira con calma y repite.',
    ],
    formTips: ['Deja caer la mandíbula, sin forzarla.', 'Mantén relajadas las mejillas y la frente.'],
    cautions: ['Para si la mandíbula te duele o se traba, y ve al dentista o al médico si se bloquea.'],
    smallerVersion: 'Con los labios cerrados, deja solo que los dientes se separen.',
  },
  'arm-sweep-breathing': {
    name: 'Respiración profunda con brazos',
    aliases: ['respirar y subir los brazos'],
    steps: [
      'Siéntate con la espalda recta y los brazos colgando a los lados.',
      'Inhala 4 segundos mientras subes los brazos por los lados hasta una V amplia, con las palmas arriba.',
      'Gira las palmas hacia abajo y baja los brazos mientras exhalas 5 segundos.',
    ],
    formTips: ['La respiración marca el ritmo de los brazos.', 'Mantén el cuello largo al subir los brazos.'],
    cautions: [
      'Sube los brazos solo hasta donde los hombros estén cómodos.',
      'Si te mareas, descansa los brazos y respira con normalidad.',
    ],
    smallerVersion: 'Sube las manos solo hasta el pecho, con los codos doblados.',
  },
  'shake-out': {
    name: 'Sacudir los brazos',
    aliases: ['soltar los brazos', 'sacudir las manos'],
    steps: [
      'Ponte de pie con los pies al ancho de las caderas y las rodillas algo dobladas.',
      'Sacude manos y antebrazos 5 segundos, subiéndolos hasta el pecho y bajándolos.',
      'Quédate inmóvil 3 segundos y sacude otra vez.',
    ],
    formTips: ['Sacude suave, como si te quitaras el agua.', 'En la pausa, deja caer los hombros y nota las manos.'],
    cautions: ['Si tienes una lesión o hinchazón en una muñeca, un codo o un hombro, no muevas ese brazo.'],
    smallerVersion: 'Siéntate y mueve los dedos despacio.',
  },
  'legs-on-chair': {
    name: 'Descanso con piernas en silla',
    aliases: ['piernas elevadas', 'descanso lumbar'],
    steps: [
      'Acuéstate boca arriba con las caderas cerca de una silla.',
      'Sube una pierna y luego la otra, y apoya las pantorrillas en el asiento.',
      'Deja los brazos a los lados, con las palmas arriba, y respira despacio.',
      'Baja una pierna cada vez y ponte de lado.',
    ],
    formTips: [
      'La silla carga todo el peso de las piernas.',
      'Mantén las rodillas sobre las caderas y deja que la espalda se asiente.',
    ],
    cautions: [
      'Siéntate si te falta el aire, y al terminar levántate despacio.',
      'Con glaucoma, una enfermedad del corazón o prótesis de cadera, consulta antes a tu equipo médico.',
      'Pasadas las 16 semanas de embarazo, mejor siéntate y pon los pies en alto.',
    ],
    smallerVersion: 'Apoya las pantorrillas en una pila baja de almohadas.',
  },
  'legs-up-the-wall': {
    name: 'Piernas en la pared',
    aliases: ['viparita karani', 'piernas en alto'],
    steps: [
      'Siéntate de lado cerca de una pared, acuéstate y gira hasta que las caderas queden frente a ella.',
      'Con los glúteos algo separados de la pared, sube a ella una pierna y luego la otra.',
      'Descansa con las rodillas algo dobladas y los brazos sueltos, respirando despacio.',
      'Dobla las rodillas y ponte de lado antes de sentarte.',
    ],
    formTips: [
      'Deja que los talones pesen contra la pared.',
      'Aléjate de la pared si notas tirantez detrás de los muslos.',
    ],
    cautions: [
      'No lo hagas con glaucoma o prótesis de cadera, ni pasadas las 16 semanas de embarazo.',
      'Baja si te molesta la espalda o si un dolor u hormigueo recorre la pierna.',
      'Con una enfermedad del corazón o hipertensión, consulta antes a un médico.',
    ],
    smallerVersion: 'Dobla las rodillas y apoya las plantas en la pared.',
  },
  'box-breathing': {
    name: 'Respiración cuadrada',
    aliases: ['respiración en caja', 'box breathing'],
    steps: [
      'Siéntate cómodamente e inhala contando con calma hasta 3 o 4.',
      'Haz una pausa igual de larga.',
      'Exhala durante la misma cuenta.',
      'Haz otra pausa y vuelve a empezar.',
    ],
    formTips: ['Relaja la garganta en las pausas.', 'Elige una cuenta con la que nunca te falte el aire.'],
    cautions: [
      'Omite las pausas en el embarazo o con una enfermedad del corazón o de los pulmones.',
      'Vuelve a respirar con normalidad si notas mareo o ansiedad.',
    ],
    smallerVersion: 'Cuenta hasta 2 e inhala y exhala sin pausas.',
  },
};
