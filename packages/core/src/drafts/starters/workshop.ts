import type { Starter } from './starter';

export const workshop: readonly Starter[] = [
  {
    title: ['Open the workshop', 'Abrir el taller'],
    repeatRule: 'daily',
    repeatDays: [1, 2, 3, 4, 5],
    dueTime: '08:30',
    bonusPoints: 5,
    checklist: [
      [
        'Start the extraction and the compressor, and listen for leaks',
        'Encender la extracción y el compresor, y comprobar que no hay fugas',
      ],
      [
        'Test the guards and emergency stops',
        'Probar las protecciones y las paradas de emergencia',
      ],
      [
        'Check that exits and extinguishers are clear',
        'Comprobar que salidas y extintores están despejados',
      ],
      [
        'Match delivered parts to their job cards',
        'Asignar los recambios recibidos a sus órdenes de trabajo',
      ],
      [
        'Put today’s jobs in the order they were promised',
        'Ordenar los trabajos de hoy por hora de entrega',
      ],
    ],
  },
  {
    title: ['Book in a repair', 'Recepción de una reparación'],
    photoRequired: true,
    checklist: [
      [
        'Write down the fault in the client’s own words',
        'Anotar la avería tal como la cuenta el cliente',
      ],
      [
        'Record the make, model and serial or plate number',
        'Anotar marca, modelo y número de serie o matrícula',
      ],
      ['Photograph any damage that it came with', 'Fotografiar los daños con los que llega'],
      ['Agree a spending limit and a date', 'Acordar un presupuesto máximo y una fecha'],
      [
        'Tag the keys and loose parts, and give a receipt',
        'Etiquetar llaves y piezas sueltas, y dar el resguardo',
      ],
    ],
  },
  {
    title: ['Final check before collection', 'Control final antes de la entrega'],
    photoRequired: true,
    bonusPoints: 10,
    checklist: [
      ['Check the work against the job card', 'Comprobar el trabajo con la orden de reparación'],
      [
        'Torque the safety fasteners to specification',
        'Apretar al par indicado los tornillos de seguridad',
      ],
      [
        'Test under load and confirm that the fault is gone',
        'Probar en uso real y confirmar que la avería ya no está',
      ],
      [
        'Wipe it down and check that no tool is left inside',
        'Limpiar y comprobar que no queda ninguna herramienta dentro',
      ],
      ['Bag the old parts for the client', 'Guardar las piezas sustituidas para el cliente'],
      [
        'Record parts and hours, then call the client',
        'Anotar piezas y horas, y avisar al cliente',
      ],
    ],
  },
  {
    title: ['Machine and tool care', 'Mantenimiento de máquinas y herramientas'],
    repeatRule: 'weekly',
    bonusPoints: 15,
    checklist: [
      [
        'Isolate and lock off each machine first',
        'Desconectar y bloquear cada máquina antes de empezar',
      ],
      [
        'Look for wear on belts, hoses and cables',
        'Buscar desgaste en correas, mangueras y cables',
      ],
      [
        'Check the locks and chains on lifts and hoists',
        'Revisar seguros y cadenas de elevadores y polipastos',
      ],
      ['Grease the slides and top up the oil', 'Engrasar las guías y rellenar el aceite'],
      [
        'Replace cracked discs and blunt blades',
        'Cambiar los discos agrietados y las hojas sin filo',
      ],
      [
        'Clean the extraction filters and fill in the log',
        'Limpiar los filtros de extracción y rellenar el registro',
      ],
    ],
  },
  {
    title: ['Close the workshop', 'Cerrar el taller'],
    repeatRule: 'daily',
    repeatDays: [1, 2, 3, 4, 5],
    dueTime: '18:00',
    bonusPoints: 5,
    checklist: [
      [
        'Note on each job card where the work stopped',
        'Anotar en cada orden dónde se ha quedado el trabajo',
      ],
      ['Put every tool back in its place', 'Devolver cada herramienta a su sitio'],
      [
        'Put oily rags in the closed metal bin',
        'Echar los trapos con aceite al cubo metálico con tapa',
      ],
      ['Soak up spills and sweep the floor', 'Recoger los derrames con absorbente y barrer'],
      [
        'Shut the gas bottles and drain the compressor',
        'Cerrar las botellas de gas y purgar el compresor',
      ],
      [
        'Unplug chargers, lock away clients’ keys and set the alarm',
        'Desenchufar cargadores, guardar las llaves de clientes y poner la alarma',
      ],
    ],
  },
];
