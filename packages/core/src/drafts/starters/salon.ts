import type { Starter } from './starter';

export const salon: readonly Starter[] = [
  {
    title: ['Open the salon', 'Abrir el salón'],
    repeatRule: 'daily',
    dueTime: '09:00',
    bonusPoints: 5,
    checklist: [
      ['Go through today’s bookings and messages', 'Repasar las citas y los mensajes de hoy'],
      [
        'Check that colour clients have an allergy test on record',
        'Comprobar que las citas de color tienen prueba de alergia',
      ],
      [
        'Mix fresh disinfectant for the tool jars',
        'Preparar desinfectante nuevo para los utensilios',
      ],
      ['Lay out clean towels and gowns', 'Colocar toallas y capas limpias'],
      [
        'Run the basins until the water is warm',
        'Abrir los lavacabezas hasta que salga agua caliente',
      ],
      ['Count the float and test the card reader', 'Contar el fondo de caja y probar el datáfono'],
    ],
  },
  {
    title: ['Reset a station', 'Preparar el puesto entre clientes'],
    checklist: [
      ['Sweep up the hair', 'Barrer el pelo'],
      [
        'Wash combs and brushes, then soak them for the full time',
        'Lavar peines y cepillos y desinfectarlos el tiempo indicado',
      ],
      [
        'Brush, disinfect and oil scissors and clippers',
        'Cepillar, desinfectar y engrasar tijeras y máquinas',
      ],
      [
        'Put used blades in the sharps bin',
        'Tirar las cuchillas usadas al contenedor de punzantes',
      ],
      ['Wipe the chair, mirror and neck rest', 'Limpiar el sillón, el espejo y el reposacuellos'],
    ],
  },
  {
    title: ['Colour appointment', 'Cita de color'],
    bonusPoints: 5,
    checklist: [
      [
        'Confirm an allergy test at least 48 hours before',
        'Confirmar la prueba de alergia hecha al menos 48 horas antes',
      ],
      [
        'Ask about box dye, henna and past reactions',
        'Preguntar por tintes caseros, henna y reacciones anteriores',
      ],
      [
        'Check the scalp and test a strand',
        'Revisar el cuero cabelludo y hacer una prueba de mecha',
      ],
      ['Agree the shade, time and price', 'Acordar el tono, el tiempo y el precio'],
      [
        'Write the formula and timing on the client’s card',
        'Anotar la fórmula y el tiempo de exposición en la ficha',
      ],
      [
        'Explain aftercare and offer the next booking',
        'Explicar los cuidados y ofrecer la próxima cita',
      ],
    ],
  },
  {
    title: ['Close the salon', 'Cerrar el salón'],
    repeatRule: 'daily',
    dueTime: '20:00',
    photoRequired: true,
    bonusPoints: 10,
    checklist: [
      [
        'Unplug irons, dryers and wax heaters',
        'Desenchufar planchas, secadores y fundidores de cera',
      ],
      ['Clear the hair traps and wash the basins', 'Vaciar los filtros y limpiar los lavacabezas'],
      [
        'Rinse the colour bowls and cap the developer',
        'Enjuagar los boles de tinte y tapar el oxidante',
      ],
      [
        'Wash the towels and empty the dryer’s lint filter',
        'Lavar las toallas y vaciar el filtro de la secadora',
      ],
      ['Confirm tomorrow’s bookings', 'Confirmar las citas de mañana'],
      ['Cash up, mop and lock up', 'Cuadrar la caja, fregar y cerrar'],
    ],
  },
  {
    title: ['Check colour and retail stock', 'Revisar tintes y productos de venta'],
    repeatRule: 'weekly',
    bonusPoints: 5,
    checklist: [
      ['Count colour tubes by shade', 'Contar los tubos de tinte por tono'],
      [
        'Check developer and lightener, and their dates',
        'Revisar oxidantes y decolorante, y su caducidad',
      ],
      ['Count foils, gloves and neck strips', 'Contar papel de mechas, guantes y papel de cuello'],
      ['Dust and fill the retail shelf', 'Limpiar y reponer el expositor'],
      [
        'Order what next week’s bookings need',
        'Pedir lo necesario para las citas de la próxima semana',
      ],
    ],
  },
];
