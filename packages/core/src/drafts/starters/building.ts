import type { Starter } from './starter';

export const building: readonly Starter[] = [
  {
    title: ['Morning site check', 'Revisión de obra al empezar'],
    repeatRule: 'daily',
    repeatDays: [1, 2, 3, 4, 5],
    dueTime: '08:15',
    priority: 'high',
    bonusPoints: 5,
    checklist: [
      ['Walk the fence, signs and access routes', 'Revisar el vallado, las señales y los accesos'],
      [
        'Check that openings are covered and edges guarded',
        'Comprobar que los huecos están tapados y los bordes protegidos',
      ],
      [
        'Check everyone’s helmet, boots and hi-vis',
        'Comprobar que todos llevan casco, botas y chaleco',
      ],
      [
        'Look over leads and guards, and test the RCD',
        'Revisar cables y protecciones, y probar el diferencial',
      ],
      ['Check the first-aid kit and extinguisher', 'Revisar el botiquín y el extintor'],
      [
        'Brief the crew on today’s work and its risks',
        'Explicar a la cuadrilla el trabajo de hoy y sus riesgos',
      ],
    ],
  },
  {
    title: ['Scaffold inspection', 'Inspección del andamio'],
    repeatRule: 'weekly',
    dueTime: '09:00',
    priority: 'high',
    photoRequired: true,
    bonusPoints: 10,
    checklist: [
      [
        'Base plates stand on firm, level sole boards',
        'Las bases apoyan en durmientes firmes y nivelados',
      ],
      [
        'Ties and braces are all in place and tight',
        'Los anclajes y las diagonales están puestos y apretados',
      ],
      [
        'Platforms are fully boarded and not overloaded',
        'Las plataformas están completas y sin sobrecarga',
      ],
      [
        'Every open side has guardrails and toe boards',
        'Cada lado abierto tiene barandillas y rodapié',
      ],
      [
        'Ladders are tied and hatches close',
        'Las escaleras están sujetas y las trampillas cierran',
      ],
      [
        'A competent person has signed and dated the tag',
        'Una persona competente ha firmado y fechado la tarjeta',
      ],
    ],
  },
  {
    title: ['Receive materials', 'Recibir material'],
    photoRequired: true,
    checklist: [
      [
        'Clear the unloading area and guide the lorry in',
        'Despejar la zona de descarga y guiar al camión',
      ],
      [
        'Check quantities and sizes against the order',
        'Comprobar cantidades y medidas con el pedido',
      ],
      [
        'Check that tiles and paint are from one batch',
        'Comprobar que baldosas y pintura son del mismo lote',
      ],
      ['Note any damage before signing', 'Anotar los daños en el albarán antes de firmar'],
      [
        'Store cement and boards dry and off the ground',
        'Guardar el cemento y las placas en seco y sobre palés',
      ],
    ],
  },
  {
    title: ['Secure the site', 'Cerrar la obra'],
    repeatRule: 'daily',
    repeatDays: [1, 2, 3, 4, 5],
    dueTime: '17:30',
    photoRequired: true,
    bonusPoints: 5,
    checklist: [
      [
        'Recheck any hot work an hour after it ended',
        'Revisar las zonas de soldadura o corte una hora después',
      ],
      [
        'Cover fresh work and tie down loose sheets',
        'Tapar el trabajo reciente y sujetar lo que pueda volarse',
      ],
      [
        'Clear the walkways and sort waste into the skips',
        'Despejar los pasos y separar los escombros',
      ],
      [
        'Count the tools and lock them up with the ladders',
        'Contar las herramientas y guardarlas con las escaleras',
      ],
      ['Turn off water and power, and lock the gate', 'Cortar el agua y la luz, y cerrar la valla'],
    ],
  },
  {
    title: ['Snag and hand over', 'Repasos y entrega'],
    photoRequired: true,
    bonusPoints: 20,
    checklist: [
      ['Try every door, window and lock', 'Probar todas las puertas, ventanas y cerraduras'],
      [
        'Run the taps and look for leaks at each trap',
        'Abrir los grifos y buscar fugas en cada sifón',
      ],
      ['Test the sockets, switches and lights', 'Probar enchufes, interruptores y luces'],
      [
        'Touch up paint, grout and sealant in daylight',
        'Repasar pintura, juntas y silicona con luz de día',
      ],
      ['Take up the protection and clean', 'Retirar las protecciones y limpiar'],
      [
        'Walk round with the client and hand over keys and warranties',
        'Revisar la obra con el cliente y entregar llaves y garantías',
      ],
    ],
  },
];
