export const cues = {
  requestNoun: `solicitud* | peticion | pedido | encargo | reserva | cita | aviso`,
  surelyRequest: `solicitud* | peticion | encargo`,
  clientNoun: `cliente | clienta`,
  newRequest: `(<create> | toma~ | ha (entrado | llegado)) [<un>] [nueva | nuevo]
        (solicitud | peticion | encargo | aviso) [nueva | nuevo] [de cliente]
    | (crea~ | anade | apunta~ | anota~ | registra~ | abre) <un> [nuevo | nueva]
        (pedido | reserva) [nuevo | nueva]
    | (nueva | nuevo | otra | otro) (<requestNoun> [de cliente] | <clientNoun>)
    | <clientNoun> (nuevo | nueva)
    | ^ [<preamble>]+ (solicitud | peticion | encargo)
        (nueva | nuevo | &((de | para) !(… (<statement> | <done> | cancelad* | turno))))`,
  clientLabel: `[que] se llama | a nombre de | de parte de | [su | el] nombre [es]
    | [de | para] [<the>] (<clientNoun> [llamado | llamada | es]
        | (senor | senora | chico | chica) (llamado | llamada))
    | <gotInTouch> | llamada de`,
  clientLead: `de | para`,
  beforeClient: `<el> | (apunta | anota | registra) que`,
  gotInTouch: `[me | nos] (<have> (llamado | escrito | venido | pasado) | llamo | llamaron
        | escribio | vino | acaba de (llamar | escribir | venir)) [de]`,
  wants: `quiere | quieren | queria | querian | necesita | necesitan | pide | piden | pidiendo
    | solicita | busca | <have> (pedido | encargado) | pidio | encarga | pregunta* por
    | le gustaria`,
  enquires: `<gotInTouch> … (para | por | porque)`,
  nameTitle: `sr | sra | srta | senor | senora | don | dona | dr | dra | doctor | doctora
    | <business>`,
  business: `hotel | hostal | bar | cafe | cafeteria | restaurante | panaderia | clinica | colegio
    | farmacia | taller | talleres | gimnasio | comunidad | academia | ferreteria | gestoria
    | peluqueria | dental`,
  nameParticle: `de | <el> | y | &`,
  notName: `<smallWord> | <is> | <have> | <wants> | <gotInTouch> | <verb> | <clitic> | # | @when
    | @phone | @duration | @repeat | <requestNoun> | <clientNoun> | <phoneNoun> | nombre | nuevo
    | nueva | sobre | alguien | nadie | no | ya | descripcion | fecha`,
  afterClient: `<wants> | <gotInTouch> | <verb> | que | para`,
  phoneGiven: `[y] [con] [su | el] [numero de] [<phoneNoun>] [de contacto] [es] [el] @phone`,
  descriptionLabel: `descripcion [es]`,
  descriptionLead: `<gotInTouch>
    | <wants> [que [<clitic>] | encargar | reservar]
    | que | y | para | por | porque | sobre | de | dice | es | pedir | encargar`,
  newClientName: `(nombre | renombra~) … @request … (a | por | como | es) !(@phone)
    | @request … (en realidad se llama | se llama [en realidad])`,
  newDescription: `(descripcion | detalle*) … @request (a | por | [ahora] es | [para] que
        (diga | ponga) | &(_))
    | @request … ((descripcion | detalle*) [a | por | es] | que (diga | ponga) | ahora quiere
        !(… @when))`,
};
