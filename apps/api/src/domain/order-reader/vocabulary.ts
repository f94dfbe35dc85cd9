const wordsIn = (list: string) => list.trim().split(/\s+/);

export const GOODS = wordsIn(`
  haine hainute imbracaminte incaltaminte pantofi mancare alimente dulciuri conserve borcane zacusca
  dulceata muraturi branza carne carnati mezeluri slanina cozonac cozonaci miere tuica palinca cafea
  bauturi fructe legume nuci mere jucarii carti acte documente medicamente cadouri cosmetice scule
  unelte piese anvelope electronice electrocasnice laptop vase lenjerii detergent detergenti covor
  clothes clothing shoes food groceries sweets chocolate jars jam honey cheese wine coffee toys books
  documents papers medicine medicines gifts presents cosmetics tools electronics bedding tyres
`).join('|');

/** Words that say whom a parcel is for without naming them. */
export const RELATIVES = new Set(
  wordsIn(`
    mama mamei tata tatal tatalui sora surorii frate fratele fratelui fiu fiul fiului fiica fiicei fata
    fetei baiat baiatul baiatului sot sotul sotului sotia sotie sotiei bunica bunicul bunici parinti
    parintii copii copiii nepot nepotul nepoata var varul verisoara verisorul cumnat cumnatul cumnata
    soacra socrul socri nasa nasul matusa unchiul prieten prietenul prietena coleg colegul colega
    vecina vecinul ginerele nora doamna domnul doamnei domnului dna dl d-na d-l tanti nea client clienta
    clientul mum mom mother dad father sister brother son daughter wife husband aunt auntie uncle cousin
    niece nephew gran grandma grandmother grandad grandfather parents friend partner colleague neighbour
    mother-in-law customer mr mrs ms miss
  `),
);

/** Everyday words, which are neither part of a name nor a locality. */
export const COMMON_WORDS = new Set([
  ...RELATIVES,
  ...wordsIn(`
    a acasa aceasta acelasi acest acesta achit achita achitat acolo acum adica adresa adresei adus ai aici
    ajunga ajunge al ale alo alt alta am apoi aprox aproximativ ar are as asa asta astazi astept ati
    atentie atunci au auto avea avem aveti azi banca bancar bani banii bine buna bun ca cam cand
    cantareste care casa cat cate catre ce cea cei cel cele ceva cine circa cod codul colet colete
    coletele coletul com comanda comuna contact continut corect cost costa cu cum cumva cursa cutie cutii
    da daca dar dat data date datele de deci deja dest destinatar destinatara destinatarul
    destinatarului destinatie destinatia dimineata din doar doresc dori drag duca duce duceti duminica dupa dus e ea
    ei el era este eu exp expediere expediez expeditor expeditoare expeditorul expeditorului face faceti fapt fara
    fi fie fiecare fix fost fragil frumos gata gratis gratuit gresit greutate ia iar ieri ii il imi in inainte
    inca incasat incasati intre joi jud judet judetul la langa las le lei lire livra livrare livrarea livrat livrati livreaza
    loc localitate localitatea locuieste locuiesc lor lu lua luat luati lucruri lui luni ma mai maine mare mari marti mea
    mei mele merge merg mergeti mersi meu mi mic mica mici miercuri mine mob mobil ms mult multe multumesc
    multumim mun municipiul ne neata nevoie nimic niste noi nostru nou noua nr nu numar numarul nume numele
    numerar numesc o obs observatii ok ora oras orasul ori pachet pachete pachetul pana partea pe pentru persoana
    peste plata platesc plateste platit pleaca plecare plecati poate poti pot postal predare preluare preluat pret pretul prima
    primeasca primeste primire primit primitor prin pt ptr puteti ramburs rambursul revin ridica ridicare ridicarea
    ridicat ridicati rog sa salut salutare sambata saptamana sarut mana sat satul sau scuze se seara sector servus si sigur
    spre spus sta stau stiu suna sunati sunt suntem te tel telefon telefonul tot total totul transport
    transportul trebuie trimis trimisa trimit trimite trimitem trimiteti un una unde unu unul urgent va valoare vama
    veni veniti vin vine vineri viitoare voi vor vrea vreau vreo zi zile ziua zona
  `),
  ...wordsIn(`
    about actually address addr after afternoon again all already also altogether am an and any approx approximately are around arrange as
    asap at back bank be before book booking both box boxes but by call called can card carriage cash charge
    cheers city code collect collected collecting collection coming consignee cost could country county day dear deliver delivered
    delivering delivery destination details do does door drop dropoff drop-off each e-mail email evening for forwarded fragile free friday
    from get give go goes going good got guys had has have he hello her here hers hey hi him his hiya home house how i i'd i'll i'm if im
    into is it it's its job just kind know later let like live lives living mail many mate me message mine mobile monday
    morning much my name near need needs new next no not note notes number of off on one or order our out over
    package paid parcel parcels pay paying payment pays per ph phone pick picked pick-up pickup please pls plz post postcode
    price quote ready receive receiver receives receiving recipient regards ring roughly same saturday send sender
    sending sends sent she she's he's ship shipper shipping should so some sorry stuff sunday take thank thanks that the their them then there
    they this thursday thx to today tomorrow town transfer tuesday up us value via village want wants was we
    wednesday week weighing weighs weight what whatsapp when where which who will with worth would x xx yes you your
  `),
]);

export const GIVEN_NAMES = new Set(
  wordsIn(`
    adela adelina adi adina adrian adriana alex alexandra alexandru alin alina amalia ana anamaria anca
    ancuta andra andrada andreea andrei aneta angela anisoara anton antonia anuta aurel aurelia aurelian
    aurica aurora beniamin bianca bogdan calin camelia carmen catalin catalina cecilia cezar ciprian claudia claudiu
    codrin codrut constantin corina cornel cornelia cosmin cosmina costel costica crina cristi cristian cristina
    dan dana daniel daniela danut daria darius david delia denis denisa diana doina domnica dorel dorin dorina doru
    dragos dumitru ecaterina eduard elena eliza elisabeta emanuel emil emilia eugen eugenia felicia filip
    flavia flavius floarea florentina florian florica florin florina gabi gabriel gabriela gavril gelu geanina george georgeta
    georgiana geta gheorghe ghita gica gigi gina grigore horia iacob ileana ilie ilinca ioan ioana ion ionel ionela ionica ionut
    iosif irina iulia iulian iuliana lacramioara larisa laura laurentiu lavinia lenuta lidia ligia liliana livia liviu
    loredana luca lucia lucian lucica lucretia luminita madalin madalina magda magdalena manuela marcel marcela margareta maria marian
    mariana maricica marin marina marinela marioara marius marta matei mihaela mihai mihail mioara mirabela mircea mirela
    miruna mitica monica narcis natalia nelu nicoleta nicolae nicu niculina nicusor nina oana octavian olga olimpia otilia
    ovidiu paraschiva paul paula pavel petre petrica petronela petru radu raluca ramona rares raul razvan rebeca remus
    robert rodica roxana sabina samuel sanda sandu saveta sebastian sergiu silvia silviu simion simona sofia sorin sorina stefan
    stefania stela stelian tatiana teodor teodora tiberiu titus toader toma traian tudor valentin valentina valeria
    valeriu vali vasile vasilica vera veronica veta victor victoria violeta viorel viorica virgil virginia vlad zamfira
    adam alan alice amelia amy andrew andy ann anna anne anthony ben beth bob brian callum carol caroline charles charlie
    charlotte chloe chris christopher claire craig dave debbie edward elizabeth ella ellie emily emma fiona gary gemma grace
    graham hannah harry helen henry holly ian jack jacob jake james jamie jane jason jennifer jenny jessica jim joe john
    jonathan joseph josh julie karen kate katie kevin lauren lee lewis liam linda lisa louise lucy luke margaret
    mark martin mary matt matthew megan michael michelle mike natalie neil nick nicola oliver olivia patricia patrick peter
    philip rachel rebecca richard rob ruth ryan sam samantha sandra sara sarah scott sean simon sophie stephen steve steven
    stuart susan thomas tim tom tony william zoe
    ahmed ali antonio attila carlos francesca francesco giovanni giulia giuseppe hans istvan jan jean jose juan klaus
    laszlo marco marie mario mohammed pierre priya zoltan
  `),
);
