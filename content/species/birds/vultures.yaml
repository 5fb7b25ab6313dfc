- id: white-backed-vulture
  commonName: White-backed Vulture
  scientificName: Gyps africanus
  afrikaansName: Witrugaasvoël
  otherNames: [African White-backed Vulture]
  category: bird
  family: Accipitridae
  iucn: CR
  sizeClass: xl
  colours: [brown, tan, white, grey]
  habitats: [grassland, woodland, mopane, riverine, water]
  activity: day
  similarSpecies: [cape-vulture, lappet-faced-vulture, hooded-vulture]
  feeding: >-
    Reaches deep into large carcasses for muscle and organs; a hissing crowd can strip an impala in
    minutes.
  behaviour: >-
    Soaring birds watch one another, so a single descent draws dozens. After feeding they bathe and
    stand on sandbanks with wings spread.
  habitat: >-
    Wooded savanna, nesting on the crowns of tall trees, often beside rivers.
  conservation: >-
    Poisoned carcasses can kill more than a hundred at once, and have done so within the park.
  fieldNotes: >-
    The usual vulture at a kill: buff-brown, with dark eyes, black neck skin and a white lower back.
    Cape Vulture is bigger and paler, with yellowish eyes. Common throughout, taking off once the
    morning warms.

- id: cape-vulture
  commonName: Cape Vulture
  scientificName: Gyps coprotheres
  afrikaansName: Kransaasvoël
  otherNames: [Cape Griffon]
  category: bird
  family: Accipitridae
  iucn: VU
  sizeClass: xl
  colours: [tan, white, brown]
  habitats: [grassland, woodland, mopane, rocky]
  activity: day
  similarSpecies: [white-backed-vulture]
  feeding: >-
    Eats the soft flesh of large dead mammals and collects bone fragments to supply its chick with
    calcium.
  behaviour: >-
    Breeds in colonies on high cliffs and commutes great distances on thermals. Its weight wins it a
    good position in the scrum.
  habitat: >-
    Forages over open savanna, returning to mountain ledges to nest.
  conservation: >-
    Confined to southern Africa, where power lines, poison and wind turbines all take a toll.
  fieldNotes: >-
    Larger and creamier than the White-backed Vultures around it, with honey-coloured eyes, bluish
    neck skin and a row of dark spots along the wing. Small numbers visit from the escarpment to the
    west; check any gathering of vultures, in any month.

- id: hooded-vulture
  commonName: Hooded Vulture
  scientificName: Necrosyrtes monachus
  afrikaansName: Monnikaasvoël
  category: bird
  family: Accipitridae
  iucn: CR
  sizeClass: xl
  otherSizeClass: l
  colours: [brown, pink, white]
  habitats: [riverine, woodland, mopane, grassland]
  activity: day
  similarSpecies: [lappet-faced-vulture, white-headed-vulture]
  feeding: >-
    Picks up scraps and probes between bones with its thin bill, also eating insects and the
    droppings of predators.
  behaviour: >-
    Arrives early but waits at the edge while bigger vultures fight. It regularly trails wild dog
    packs and lions.
  habitat: >-
    Well-wooded country, hiding its nest inside leafy riverside trees such as jackalberries.
  conservation: >-
    Poisoning and the trade in body parts have caused a collapse across much of Africa.
  fieldNotes: >-
    A small brown vulture with a downy pale hood and a bare pink face that flushes when it is
    excited. Lappet-faced is far larger, with a massive bill. Scarce; look near resting predators
    and along the big rivers in any season.

- id: lappet-faced-vulture
  commonName: Lappet-faced Vulture
  scientificName: Torgos tracheliotos
  afrikaansName: Swartaasvoël
  scientificSynonyms: [Torgos tracheliotus, Aegypius tracheliotos]
  category: bird
  family: Accipitridae
  iucn: EN
  sizeClass: xl
  colours: [black, brown, red, pink, white]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [white-headed-vulture, hooded-vulture, white-backed-vulture]
  feeding: >-
    Tears through hide, sinew and other tough remains that smaller vultures leave, and occasionally
    kills small animals.
  behaviour: >-
    Comes singly or in pairs and scatters the crowd with a bounding, spread-winged charge, though it
    often feeds last.
  habitat: >-
    Dry, open savanna with isolated flat-topped trees for its vast nest.
  conservation: >-
    Naturally sparse and slow to breed, it cannot replace the adults lost to poison.
  fieldNotes: >-
    Enormous and blackish, with a bare, wrinkled red head, a deep bill and white leggings. The
    pink-faced Hooded Vulture looks puny beside it. Widespread all year, with the best chances at
    carcasses on the central plains.

- id: white-headed-vulture
  commonName: White-headed Vulture
  scientificName: Trigonoceps occipitalis
  afrikaansName: Witkopaasvoël
  scientificSynonyms: [Aegypius occipitalis]
  category: bird
  family: Accipitridae
  iucn: CR
  sizeClass: xl
  colours: [black, white, pink, red, brown]
  habitats: [woodland, mopane, grassland]
  activity: day
  similarSpecies: [lappet-faced-vulture, hooded-vulture]
  feeding: >-
    Scavenges small carcasses and, unusually for a vulture, has been watched killing mongooses,
    squirrels and monitor lizards.
  behaviour: >-
    Lives in territorial pairs, takes to the air early and often reaches food first, only to be
    pushed aside later.
  habitat: >-
    Mixed dry woodland, nesting on top of a baobab or thorn tree.
  conservation: >-
    Now largely restricted to big reserves; Kruger and its neighbours hold most of South Africa's
    remaining pairs.
  fieldNotes: >-
    An angular white head, pink face and red bill with a blue base separate it from Lappet-faced.
    The belly is white, and females have white inner wing panels. A scarce resident, possible
    anywhere but seldom more than two together.
