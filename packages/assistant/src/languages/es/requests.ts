export const cues = {
  requestNoun: `solicitud* | peticion | pedido | encargo | reserva | cita | aviso`,
  surelyRequest: `solicitud* | peticion | encargo`,
  clientNoun: `cliente | clienta`,
  newRequest: `(<create> | toma~ | levanta~ | ha (entrado | llegado) | llego | entro) [<un>]
        [nueva | nuevo] (solicitud | peticion | encargo | aviso) [nueva | nuevo] [de cliente]
    | (!(haz~ | hace~ | haga~ | necesit* | quiero) <create> | toma | levanta
        | ha (entrado | llegado) | llego | entro) <un> [nuevo | nueva]
        (pedido | reserva | cita &(para | de | a)) [nuevo | nueva] [de cliente]
    | (nueva | nuevo | otra | otro) (<requestNoun> [de cliente] | <clientNoun>)
    | <clientNoun> (nuevo | nueva)
    | ^ [<preamble>]+ (solicitud | peticion | encargo)
        (nueva | nuevo | &((de | para) !(… (<statement> | <done> | cancelad* | turno))))
    | (agenda~ | apunta | anota | cita | da~ (cita | hora)) a &(!(<who>) _ [_]+ para)
    | <un> [nueva | nuevo] (solicitud | peticion | encargo) [nueva | nuevo] &(de !(cambio) | para
        | a nombre)
    | <create> un trabajo &(para <the> <clientNoun>)`,
  clientLabel: `[que] se llama | a nombre de | de parte de | [su | el] nombre [es]
    | [de | para] [<the>] (<clientNoun> [llamado | llamada | es] | (senor | senora | chico | chica
        | hombre | mujer) (llamado | llamada) | empresa [llamada])
    | <gotInTouch> | llamada de`,
  clientLead: `de | para`,
  beforeClient: `<el> | (apunta~ | anota~ | registra~ | toma nota de) que`,
  gotInTouch: `[me | nos] (<have> (llamado | escrito | venido | pasado) | llamo | hablo | hablaron
        | marco &(<el> | un | una | don | dona) | contacto | llamaron | escribio | vino
        | acaba de (llamar | entrar | pasar | escribir | venir))
        [por (whatsapp | correo | telefono | email)] [de]
    | [me | nos] (<have> (mandado | enviado | dejado) | mando | envio) un
        (correo | mensaje | whatsapp | email)`,
  wants: `quiere | quieren | queria | querian | necesita | necesitan | pide | piden | pidiendo
    | solicita | busca
    | [me | nos] <have> (pedido | encargado)
    | pidio | encarga | pregunta* por | le gustaria
    | (me | nos) (pide | pidio | encargo)
    | ocupa | desea | esta (buscando | interesad* en) | necesitaria | quisiera | querria
    | querrian | les gustaria`,
  obligation: `(necesita | necesitan) (*arse | *erse | *irse)`,
  namedPersonWants: `^ [<preamble>]+ !(<the>) _ _ [_] (quiere | queria | pide | solicita
        | ha (pedido | encargado) | pidio | pregunta por)
    | (apunta | anota | registra) que
    | (apuntar | anotar | registrar) que`,
  enquires: `<gotInTouch> … (para | por | porque | que)`,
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
    | <wants> [que [<clitic>] | (encargar | reservar) &(<un> | #)]
    | que | y | para | por | porque | sobre | de | dice | es | [a] (pedir | encargar)`,
  newClientName: `(nombre | renombra~) … @request … (a | por | como | es) !(@phone)
    | @request … (en realidad se llama | se llama [en realidad])`,
  newDescription: `(descripcion | detalle*) … @request (a | por | [ahora] es | [para] que
        (diga | ponga) | &(_))
    | @request … ((descripcion | detalle*) [a | por | es] | que (diga | ponga) | ahora quiere
        !(… @when))`,
};
