import type { ExerciseTextById } from '../../catalogueText';

export const balance: ExerciseTextById = {
  'seated-side-reach': {
    name: 'Alcance lateral en silla',
    aliases: ['equilibrio sentado'],
    steps: [
      'Siéntate con los pies apoyados y separados, y sujeta el asiento con la mano izquierda.',
      'Estira el brazo derecho al lado, a la altura del hombro, y desplaza un poco el tronco a la derecha.',
      'Enderézate.',
      'Sujeta el asiento con la mano derecha, estírate a la izquierda y sigue alternando.',
    ],
    formTips: ['Presiona el suelo con los dos pies.', 'Usa la cintura para volver al centro.'],
    cautions: [
      'Usa una silla que no pueda volcarse y llega solo hasta donde puedas volver con facilidad.',
      'Lleva el brazo más bajo si te duele subirlo hasta el hombro.',
    ],
    smallerVersion: 'Deja las manos en los muslos y pasa el peso de un glúteo al otro.',
  },
  'side-weight-shift': {
    name: 'Cambio de peso lateral',
    aliases: ['transferencia de peso', 'balanceo lateral'],
    steps: [
      'Ponte de pie con las manos en una mesa estable y los pies más abiertos que las caderas.',
      'Lleva el cuerpo sobre el pie derecho en 2 segundos.',
      'Espera ahí 2 segundos.',
      'Pasa al pie izquierdo y sigue de un lado a otro.',
    ],
    formTips: ['Tronco recto y los dos pies en el suelo.', 'Nota cómo pasa la presión de una planta a la otra.'],
    cautions: [
      'Sujétate a una mesa que no se mueva y usa calzado antideslizante.',
      'Si notas mareo o inestabilidad, para y siéntate.',
    ],
    smallerVersion: 'Desplázate solo a medias hacia cada pie, sujetándote bien.',
  },
  'feet-together-stand': {
    name: 'Equilibrio con pies juntos',
    aliases: ['Romberg', 'de pie con pies juntos'],
    steps: [
      'Apoya las dos manos en una mesa estable y junta los pies.',
      'Mira al frente y levanta las manos justo por encima de la mesa.',
      'Mantén el equilibrio 10 segundos.',
      'Apoya las manos y separa los pies para descansar.',
    ],
    formTips: ['Mira un punto fijo frente a ti.', 'Es normal oscilar un poco; deja las rodillas algo dobladas.'],
    cautions: [
      'Mantén los ojos abiertos y sujétate a la mesa en cuanto notes inestabilidad.',
      'Tras una caída reciente, pide antes una evaluación profesional y hazlo en compañía.',
    ],
    smallerVersion: 'Deja las manos en la mesa y un pequeño espacio entre los pies.',
  },
  'heel-to-toe-stand': {
    name: 'Equilibrio talón-punta',
    aliases: ['posición en tándem'],
    steps: [
      'Ponte de pie, de lado, con una mano en la pared.',
      'Coloca el pie derecho justo delante del izquierdo, con el talón tocando la punta.',
      'Mira al frente y mantén 10 segundos.',
      'Separa los pies al ancho de las caderas y repite.',
      'Cambia de lado, con el pie izquierdo delante.',
    ],
    formTips: [
      'Reparte el peso entre los dos pies.',
      'Mantén la espalda recta y deja que los tobillos hagan pequeños ajustes.',
    ],
    cautions: [
      'Mantén la mano en la pared y separa los pies si empiezas a irte de lado.',
      'Si empiezas a entrenar el equilibrio o te has caído hace poco, ten a alguien al lado.',
    ],
    smallerVersion: 'Coloca el pie delantero medio paso por delante y un poco hacia el lado.',
  },
  'one-leg-stand': {
    name: 'Equilibrio a un pie con apoyo',
    aliases: ['apoyo monopodal', 'pararse en un pie'],
    steps: [
      'Ponte frente a la pared y apoya las yemas de los dedos.',
      'Sostente sobre la pierna derecha, con la rodilla algo doblada, y levanta un poco el pie izquierdo.',
      'Mantén 10 segundos, apóyalo y repite.',
      'Cambia de lado y sostente sobre la pierna izquierda.',
    ],
    formTips: ['Caderas niveladas y mirada al frente.', 'Abre los dedos del pie de apoyo y sigue respirando.'],
    cautions: [
      'Apoya el pie siempre que te tambalees y mantén los ojos abiertos.',
      'Practica en un suelo firme y despejado, sin calcetines que resbalen.',
      'Tras una caída reciente, consulta a un médico o fisioterapeuta antes de sostenerte sobre una pierna.',
    ],
    smallerVersion: 'Apoya las dos palmas en la pared y deja la punta del pie elevado tocando el suelo.',
  },
  'sideways-walk': {
    name: 'Caminar de lado',
    aliases: ['marcha lateral', 'pasos laterales'],
    steps: [
      'Ponte frente a la pared, con las yemas de los dedos en ella y las rodillas algo dobladas.',
      'Da un paso a la derecha y junta el pie izquierdo.',
      'Da así tres pasos lentos, de unos 2 segundos cada uno.',
      'Vuelve con tres pasos a la izquierda.',
    ],
    formTips: ['Levanta bien cada pie, con la punta al frente.', 'Mantén las caderas niveladas y la mirada al frente.'],
    cautions: [
      'Aparta alfombras y cables, y no dejes de tocar la pared.',
      'Haz una pausa con los pies separados si notas inestabilidad.',
    ],
    smallerVersion: 'Da un paso corto a cada lado con las dos palmas en la pared.',
  },
  'heel-to-toe-walk': {
    name: 'Caminar talón-punta',
    aliases: ['marcha en tándem', 'caminar en línea'],
    steps: [
      'Ponte junto a una pared y apoya las yemas de los dedos.',
      'Da un paso adelante de modo que el talón toque la punta del otro pie.',
      'Da cinco pasos en línea, de unos 2 segundos cada uno.',
      'Gira hacia la pared con pasos cortos, cambia de mano y regresa.',
    ],
    formTips: ['Mira al frente, no a los pies.', 'Afianza cada paso antes de dar el siguiente.'],
    cautions: [
      'Despeja el camino y no dejes de tocar la pared; da un paso al lado si pierdes el equilibrio.',
      'Si te has caído hace poco, consulta antes y no practiques a solas.',
    ],
    smallerVersion: 'Deja espacio entre los pies y camina sobre dos líneas en vez de una.',
  },
  'backward-walk': {
    name: 'Caminar hacia atrás',
    aliases: ['marcha atrás', 'pasos hacia atrás'],
    steps: [
      'Revisa el suelo detrás de ti y ponte junto a la pared, con una mano en ella.',
      'Da cuatro pasos cortos y lentos hacia atrás, apoyando la punta antes que el talón.',
      'Camina hacia delante hasta el inicio y repite.',
    ],
    formTips: ['Primero la punta y luego el talón.', 'Mantén el tronco vertical, sin echarte atrás.'],
    cautions: [
      'Asegúrate de que no hay alfombras, mascotas ni muebles detrás, y mantén la mano en la pared.',
      'Si te falta estabilidad al caminar, hazlo en compañía.',
    ],
    smallerVersion: 'Da solo un paso atrás y otro adelante.',
  },
  'toe-walk': {
    name: 'Caminar de puntillas',
    aliases: ['caminar en puntas de pie'],
    steps: [
      'Ponte junto a la pared, con una mano en ella, y sube de puntillas.',
      'Da seis pasos cortos hacia delante, más o menos uno por segundo.',
      'Baja los talones y gira hacia la pared hasta mirar al otro lado.',
      'Cambia de mano, sube de nuevo y regresa.',
    ],
    formTips: [
      'Espalda recta y pasos cortos.',
      'Siente cómo trabajan las pantorrillas, con el peso sobre los dedos gordos.',
    ],
    cautions: [
      'Apóyate en la pared todo el trayecto, con el suelo despejado, y baja los talones antes de girar.',
      'Para si te duele la pantorrilla, el talón o la parte delantera del pie.',
    ],
    smallerVersion: 'Levanta apenas los talones y da tres pasos.',
  },
  'heel-walk': {
    name: 'Caminar de talones',
    aliases: ['marcha sobre talones'],
    steps: [
      'Ponte junto a la pared, con una mano en ella, y levanta las puntas de los dos pies.',
      'Da seis pasos cortos sobre los talones, más o menos uno por segundo.',
      'Baja las puntas y gira hacia la pared hasta mirar al otro lado.',
      'Cambia de mano, levanta las puntas y regresa.',
    ],
    formTips: [
      'Caderas bajo el tronco y puntas arriba.',
      'Apoya cada talón con suavidad y siente cómo trabajan las espinillas.',
    ],
    cautions: [
      'Mantén la mano en la pared y baja las puntas si empiezas a irte hacia atrás.',
      'Usa calzado antideslizante y no lo hagas si te duelen los talones.',
    ],
    smallerVersion: 'Sin desplazarte, levanta la punta de un pie y luego la del otro.',
  },
  'grapevine-step': {
    name: 'Pasos laterales cruzados',
    aliases: ['paso cruzado', 'carioca'],
    steps: [
      'Ponte frente a la pared y apoya las yemas de los dedos.',
      'Cruza el pie derecho por delante del izquierdo y luego saca el izquierdo a su lado.',
      'Hazlo tres veces, avanzando despacio hacia la izquierda.',
      'Vuelve hacia la derecha, cruzando el pie izquierdo por delante.',
    ],
    formTips: ['Deja espacio para que los pies no choquen.', 'Mantén el pecho hacia la pared.'],
    cautions: [
      'Al cruzar los pies puedes tropezar: no dejes de tocar la pared y despeja el suelo.',
      'Con prótesis de cadera, camina de lado sin cruzar las piernas.',
    ],
    smallerVersion: 'Da pasos de lado y junta los pies en vez de cruzarlos.',
  },
  'clock-tap': {
    name: 'Toques de reloj',
    aliases: ['ejercicio del reloj', 'toques con el pie'],
    steps: [
      'Ponte de pie, de lado, con la mano derecha en la pared y la rodilla derecha algo doblada.',
      'Toca con la punta del pie izquierdo delante, al lado y detrás.',
      'Vuelve al centro tras cada toque, unos 2 segundos por toque.',
      'Repite, date la vuelta y cambia de pierna.',
    ],
    formTips: ['El peso queda en la pierna de apoyo.', 'Toca con suavidad, con la rodilla de apoyo hacia el frente.'],
    cautions: [
      'No sueltes la pared y despeja el suelo a tu alrededor.',
      'Si te duele la rodilla de apoyo, dóblala menos y toca más cerca.',
    ],
    smallerVersion: 'Toca cerca del pie de apoyo y descansa sobre los dos pies entre toques.',
  },
  'turn-on-the-spot': {
    name: 'Vuelta con pasos cortos',
    aliases: ['giro completo', 'girar en el sitio'],
    steps: [
      'Ponte de pie con una mesa estable al alcance de la mano.',
      'Da una vuelta completa en ocho pasos cortos, más o menos uno por segundo.',
      'Apoya una mano en la mesa y espera 3 segundos.',
      'Da una vuelta completa en el otro sentido.',
    ],
    formTips: ['Levanta cada pie en vez de girar sobre él.', 'Mantén los pies separados para que nunca se crucen.'],
    cautions: [
      'Si te mareas, sujétate a la mesa y siéntate en cuanto puedas.',
      'Gira en un suelo firme y sin alfombras, y en compañía si te falta estabilidad.',
    ],
    smallerVersion: 'Da un cuarto de vuelta a cada lado con una mano en la mesa.',
  },
  'head-turn-stand': {
    name: 'Pies juntos con giros de cabeza',
    aliases: ['ejercicio vestibular', 'equilibrio con giro de cabeza'],
    steps: [
      'Ponte frente a la pared, con las yemas de los dedos en ella y los pies juntos.',
      'Gira la cabeza a medias hacia la derecha en 3 segundos.',
      'Gírala a la izquierda igual de despacio.',
      'Sigue de un lado a otro con los ojos abiertos.',
    ],
    formTips: [
      'El cuerpo no se mueve; gira la cabeza.',
      'Mantén la barbilla nivelada y deja que la mirada acompañe a la cabeza.',
    ],
    cautions: [
      'Para y apóyate en la pared si te mareas; con vértigo, consulta antes a un médico.',
      'Gira menos si te duele el cuello y para si notas hormigueo en un brazo.',
    ],
    smallerVersion: 'Separa los pies al ancho de las caderas y haz giros más pequeños.',
  },
  'forward-step-and-return': {
    name: 'Paso adelante y regreso',
    aliases: ['paso de recuperación', 'paso al frente'],
    steps: [
      'Ponte de pie, de lado a la pared, y apoya en ella una mano.',
      'Da un paso adelante, primero con el talón, y carga el peso 2 segundos con la rodilla algo doblada.',
      'Empuja para volver a la posición inicial.',
      'Da el paso con la otra pierna y sigue alternando.',
    ],
    formTips: [
      'Pisa con suavidad y vuelve con firmeza.',
      'Mantén el tronco vertical y los pies al ancho de las caderas.',
    ],
    cautions: [
      'Mantén la mano en la pared y el suelo despejado delante de ti.',
      'Acorta el paso si te duele la rodilla delantera.',
    ],
    smallerVersion: 'Da medio paso y carga solo parte del peso.',
  },
  'backward-heel-to-toe-walk': {
    name: 'Punta-talón hacia atrás',
    aliases: ['tándem hacia atrás', 'cuerda floja'],
    steps: [
      'Comprueba que el camino está despejado y ponte junto a la pared, con las yemas de los dedos en ella.',
      'Da un paso atrás de modo que la punta toque el talón del otro pie.',
      'Da cinco pasos en línea, de unos 2 segundos cada uno.',
      'Camina con normalidad hacia delante hasta el inicio.',
    ],
    formTips: ['Coloca el pie antes de pasar el peso.', 'Mantén la mirada al frente y la espalda recta.'],
    cautions: [
      'No dejes de tocar la pared y da un paso al lado si te tambaleas.',
      'Pruébalo solo cuando camines talón-punta hacia delante con seguridad, y no tras una caída reciente.',
    ],
    smallerVersion: 'Camina hacia atrás con los pies algo separados y toda la mano en la pared.',
  },
  'single-leg-hinge': {
    name: 'Balanza a una pierna',
    aliases: ['peso muerto a una pierna', 'avión'],
    steps: [
      'Ponte de pie, de lado, con la mano derecha en la pared y la rodilla derecha algo doblada.',
      'Inclínate desde las caderas en 3 segundos mientras la pierna izquierda sube por detrás.',
      'Detente antes de que el cuerpo quede horizontal y enderézate.',
      'Repite, date la vuelta y cambia de pierna.',
    ],
    formTips: [
      'Tronco y pierna de atrás forman una línea.',
      'Apunta al suelo con el pie elevado para nivelar las caderas.',
    ],
    cautions: [
      'Mantén la mano en la pared, con espacio libre delante y detrás.',
      'Inclínate menos si te molesta la espalda y para si el dolor baja por la pierna.',
      'Con osteoporosis o prótesis de cadera, consulta a tu equipo médico antes de inclinarte hacia delante.',
    ],
    smallerVersion: 'Deja la punta del pie de atrás en el suelo e inclínate la mitad.',
  },
};
