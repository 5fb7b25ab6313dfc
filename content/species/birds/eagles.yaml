- id: tawny-eagle
  commonName: Tawny Eagle
  scientificName: Aquila rapax
  afrikaansName: Roofarend
  category: bird
  family: Accipitridae
  iucn: VU
  sizeClass: xl
  otherSizeClass: l
  colours: [brown, tan]
  habitats: [grassland, woodland, mopane, riverine]
  activity: day
  similarSpecies: [steppe-eagle, wahlbergs-eagle, lesser-spotted-eagle, brown-snake-eagle]
  feeding: >-
    Kills hares, gamebirds and reptiles, robs other raptors of their meals and is often among the
    first birds at a carcass.
  behaviour: >-
    Pairs hold a territory all year and breed in winter, on a flat stick nest built right on the
    crown of a thorn tree.
  habitat: >-
    Open savanna and lightly wooded plains with plenty of game.
  conservation: >-
    Its taste for carrion exposes it to poisoned baits, and it has vanished from much farmland.
  fieldNotes: >-
    A shaggy-legged eagle ranging from blond to dark rufous. The yellow gape ends below the middle
    of the eye, whereas a Steppe Eagle's runs further back. Scan treetops on the plains around
    Satara in any month.

- id: steppe-eagle
  commonName: Steppe Eagle
  scientificName: Aquila nipalensis
  afrikaansName: Steppe-arend
  category: bird
  family: Accipitridae
  iucn: EN
  sizeClass: xl
  colours: [brown, tan]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [tawny-eagle, lesser-spotted-eagle]
  feeding: >-
    In Africa it lives largely on winged termites, gathered on foot, and on chicks pulled from
    quelea nests.
  behaviour: >-
    Travels from the grasslands of central Asia and then follows the rain, sometimes in flocks that
    stand about on the ground together.
  habitat: >-
    Open woodland and plains, wherever storms have brought out food.
  conservation: >-
    Numbers have fallen steeply through the ploughing of steppe and electrocution on power lines.
  fieldNotes: >-
    Large and usually darker than a Tawny Eagle, with a thick yellow gape reaching the back of the
    eye. Young birds show a white band along the underwing. An uncommon visitor from October to
    April, worth looking for near quelea colonies.

- id: lesser-spotted-eagle
  commonName: Lesser Spotted Eagle
  scientificName: Clanga pomarina
  afrikaansName: Gevlekte Arend
  scientificSynonyms: [Aquila pomarina]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [brown]
  habitats: [woodland, grassland, mopane]
  activity: day
  similarSpecies: [steppe-eagle, tawny-eagle, wahlbergs-eagle]
  feeding: >-
    Walks about snapping up emerging termites, raids quelea colonies and also takes frogs and
    rodents.
  behaviour: >-
    Soars here from eastern Europe by way of the Middle East, avoiding long sea crossings, and often
    keeps company with Steppe Eagles.
  habitat: >-
    Savanna and open woodland that has had recent rain.
  conservation: >-
    Shooting along its migration route and the drainage of meadows near its breeding forests are the
    main dangers.
  fieldNotes: >-
    A smallish brown eagle with narrow, tightly feathered stovepipe legs, unlike the baggy trousers
    of Tawny and Steppe Eagles. Youngsters have white spots on the wings. Watch for it after
    thunderstorms from October to March, especially in the centre and north.

- id: wahlbergs-eagle
  commonName: Wahlberg's Eagle
  scientificName: Hieraaetus wahlbergi
  afrikaansName: Bruinarend
  scientificSynonyms: [Aquila wahlbergi]
  category: bird
  family: Accipitridae
  iucn: LC
  gbifTaxonKey: 5844448
  sizeClass: l
  otherSizeClass: xl
  colours: [brown, tan, white]
  habitats: [woodland, riverine, mopane, grassland]
  activity: day
  similarSpecies: [tawny-eagle, booted-eagle, yellow-billed-kite, lesser-spotted-eagle]
  feeding: >-
    Takes lizards, small mammals, birds and insects, striking from a perch or diving out of a low
    soar.
  behaviour: >-
    Pairs return from further north in Africa to the same small nest each spring, and normally lay a
    single egg.
  habitat: >-
    Well-wooded savanna, nesting in tall trees along rivers and drainage lines.
  conservation: >-
    Among the most numerous eagles in Africa, though it loses ground where big trees are cleared.
  fieldNotes: >-
    Slim and usually dark brown, with a slight crest; a few are nearly white. Straight wings and a
    narrow, closed, square tail make a cross in flight, unlike the kite's forked outline. Common
    throughout from August to March.

- id: booted-eagle
  commonName: Booted Eagle
  scientificName: Hieraaetus pennatus
  afrikaansName: Dwergarend
  scientificSynonyms: [Aquila pennata]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [brown, white, tan]
  habitats: [woodland, grassland, rocky]
  activity: day
  similarSpecies: [wahlbergs-eagle, common-buzzard, black-kite]
  feeding: >-
    Plunges steeply on doves and other birds, and picks lizards and rodents off the ground.
  behaviour: >-
    Spends much of the day on the wing, generally alone. Southern Africa receives migrants from
    Eurasia and has its own breeding population in the Cape.
  habitat: >-
    Passes over almost any country, from open plains to rocky hills.
  conservation: >-
    Secure worldwide, although the separate Cape population is small and nests mainly on cliffs.
  fieldNotes: >-
    Buzzard-sized, and either whitish or dark brown below. White spots where the wings meet the
    neck, like landing lights, separate both forms from Wahlberg's Eagle. An uncommon visitor from
    September to April, with no dependable site.

- id: african-hawk-eagle
  commonName: African Hawk-Eagle
  scientificName: Aquila spilogaster
  afrikaansName: Grootjagarend
  scientificSynonyms: [Hieraaetus spilogaster]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [black, white, brown]
  habitats: [woodland, mopane, riverine, rocky]
  activity: day
  similarSpecies: [martial-eagle, black-chested-snake-eagle]
  feeding: >-
    Specialises in francolins, spurfowl and guineafowl, ambushed at speed from behind cover; hares
    and mongooses are also killed.
  behaviour: >-
    Mates hunt as a team, one flushing the prey for the other, and reuse their large tree nest
    winter after winter.
  habitat: >-
    Tall woodland, wooded hills and tree-lined watercourses.
  conservation: >-
    Road counts show heavy declines outside reserves in several parts of Africa, and poultry keepers
    persecute it.
  fieldNotes: >-
    Blackish above and white below with bold black streaks; pale windows show near the wingtips. The
    much bigger Martial Eagle has a solid dark chest. Young birds are rufous beneath. Resident
    throughout, and usually seen circling in twos by mid-morning.

- id: verreauxs-eagle
  commonName: Verreaux's Eagle
  scientificName: Aquila verreauxii
  afrikaansName: Witkruisarend
  otherNames: [Black Eagle]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: xl
  colours: [black, white]
  habitats: [rocky]
  activity: day
  similarSpecies: [bateleur, african-hawk-eagle]
  feeding: >-
    Lives almost entirely on dassies, surprised by sweeping low and fast round the corner of a
    cliff.
  behaviour: >-
    Pairs patrol ridges together and perform swinging display dives. Two eggs are laid, but the
    older chick nearly always kills the younger.
  habitat: >-
    Cliffs, gorges and boulder-strewn hills that support dassie colonies.
  conservation: >-
    Rugged terrain shelters it, but pairs disappear where people hunt out their prey.
  fieldNotes: >-
    A huge coal-black eagle with a white V on the back and a white rump. The wings pinch in at the
    body, and the tail is far longer than a Bateleur's. Rare in the park; the gorges of the far
    north offer the best chance.

- id: martial-eagle
  commonName: Martial Eagle
  scientificName: Polemaetus bellicosus
  afrikaansName: Breëkoparend
  category: bird
  family: Accipitridae
  iucn: EN
  sizeClass: xl
  colours: [brown, white, black, grey]
  habitats: [woodland, grassland, mopane, riverine]
  activity: day
  similarSpecies: [black-chested-snake-eagle, crowned-eagle, african-hawk-eagle]
  feeding: >-
    Monitor lizards and gamebirds are staples in Kruger, along with mongooses and small antelope,
    often spotted from a great height.
  behaviour: >-
    Soars for hours over an enormous territory. A pair raises one chick at a time and frequently
    skips a year.
  habitat: >-
    Open savanna with trees big enough to carry its massive nest.
  conservation: >-
    Shot, poisoned and electrocuted on farmland, it has declined even inside the park, where
    breeding success is low.
  fieldNotes: >-
    Africa's largest eagle has a dark hood and chest, yellow eyes and a white belly peppered with
    spots. Feathered legs and dark underwings rule out Black-chested Snake Eagle. Thinly spread
    everywhere; check tall dead trees early in the day.

- id: crowned-eagle
  commonName: Crowned Eagle
  scientificName: Stephanoaetus coronatus
  afrikaansName: Kroonarend
  otherNames: [African Crowned Eagle]
  category: bird
  family: Accipitridae
  iucn: NT
  sizeClass: xl
  colours: [brown, black, white, orange]
  habitats: [riverine]
  activity: day
  similarSpecies: [martial-eagle, african-hawk-eagle]
  feeding: >-
    Drops from a hidden perch on monkeys, dassies and small antelope, killing with exceptionally
    thick talons.
  behaviour: >-
    Advertises its territory with a noisy, switchback flight high above the trees. The single
    youngster depends on its parents for many months after fledging.
  habitat: >-
    Forest, including the tallest and densest strips beside rivers.
  conservation: >-
    Forest clearance and competition with bushmeat hunters are reducing it across Africa.
  fieldNotes: >-
    Dark and massive, with a ragged crest, heavily blotched underparts and chestnut wing linings.
    The whitish juvenile differs from a young Martial Eagle by its spotted legs. A scarce and local
    resident of riverine forest, most likely along the Luvuvhu near Pafuri.

- id: long-crested-eagle
  commonName: Long-crested Eagle
  scientificName: Lophaetus occipitalis
  afrikaansName: Langkuifarend
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [black, brown, white]
  habitats: [riverine, woodland, grassland]
  activity: day
  similarSpecies: [brown-snake-eagle, wahlbergs-eagle]
  feeding: >-
    Eats mostly vlei rats and other rodents, which it pounces on in rank grass and often swallows
    whole.
  behaviour: >-
    Sits for long spells on an exposed branch, staring downward while its crest blows about, and
    screams during display flights.
  habitat: >-
    Moist woodland edges and river margins beside long grass.
  conservation: >-
    Has adapted well to plantations and farms, although roadside hunting gets many killed by
    traffic.
  fieldNotes: >-
    No other small, blackish eagle has such a long, floppy crest. White wing patches and a barred
    tail show in flight. Most of Kruger is too dry for it, and the few reports are scattered, with
    no dependable site.

- id: brown-snake-eagle
  commonName: Brown Snake Eagle
  scientificName: Circaetus cinereus
  afrikaansName: Bruinslangarend
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [brown, grey]
  habitats: [woodland, mopane, grassland, riverine]
  activity: day
  similarSpecies: [black-chested-snake-eagle, tawny-eagle, bateleur]
  feeding: >-
    Kills snakes, including cobras, mambas and puff adders, crushing the head before swallowing
    them; thick scales guard its legs.
  behaviour: >-
    A solitary watcher that moves from one treetop to the next. Parents arrive at the nest with a
    snake's tail dangling from the bill.
  habitat: >-
    Dry woodland and mopane with commanding perches.
  conservation: >-
    Rears only one chick a year, so it recovers slowly where woodland has been cleared.
  fieldNotes: >-
    Sits bolt upright, plain dark brown, with a big round head and staring yellow eyes. Bare, pale
    legs distinguish it from Tawny Eagle, and a young Bateleur has dark eyes. Fairly common along
    roads throughout the park all year.

- id: black-chested-snake-eagle
  commonName: Black-chested Snake Eagle
  scientificName: Circaetus pectoralis
  afrikaansName: Swartborsslangarend
  otherNames: [Black-breasted Snake Eagle]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [black, white, brown]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [martial-eagle, brown-snake-eagle]
  feeding: >-
    Hunts snakes and lizards mainly from the air, sometimes swallowing a small one without landing.
  behaviour: >-
    Hangs on the wind or hovers heavily, like an outsized kestrel, then parachutes down in stages.
    Individuals wander widely between seasons.
  habitat: >-
    Open plains and sparse savanna where the ground is easy to scan.
  conservation: >-
    Still widespread, though some drown in steep-sided farm reservoirs or die on power lines.
  fieldNotes: >-
    The dark head and chest suggest a Martial Eagle, but the belly is unspotted, the legs are bare
    and the underwings are white with narrow black bars. Uncommon; search the sky over the eastern
    grasslands from Lower Sabie northwards.

- id: bateleur
  commonName: Bateleur
  scientificName: Terathopius ecaudatus
  afrikaansName: Berghaan
  otherNames: [Bateleur Eagle]
  category: bird
  family: Accipitridae
  iucn: EN
  sizeClass: l
  otherSizeClass: xl
  colours: [black, red, brown, grey, white, orange]
  habitats: [woodland, grassland, mopane, riverine]
  activity: day
  similarSpecies: [brown-snake-eagle, jackal-buzzard]
  feeding: >-
    Searches for carrion, often finding small carcasses ahead of the vultures, and also kills birds,
    reptiles and small mammals.
  behaviour: >-
    Glides low and fast for most of the day with hardly a wingbeat, rocking from side to side like a
    tightrope walker.
  habitat: >-
    Savanna of every kind, from open thornveld to mopane.
  conservation: >-
    Poisoned baits have wiped it from most South African farmland, leaving Kruger as its national
    stronghold.
  fieldNotes: >-
    Almost tailless, with a black body, chestnut back and scarlet face and feet. Males have a
    broader black edge to the white underwing. Brown juveniles lack a snake eagle's yellow eyes.
    Seen overhead on most drives, all year.

- id: african-fish-eagle
  commonName: African Fish Eagle
  scientificName: Haliaeetus vocifer
  afrikaansName: Visarend
  otherNames: [Fish Eagle]
  scientificSynonyms: [Icthyophaga vocifer]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [white, brown, black]
  habitats: [water, riverine, woodland]
  activity: day
  similarSpecies: [osprey]
  feeding: >-
    Snatches fish from just below the surface in a shallow swoop, robs herons and storks, and
    sometimes kills waterbirds.
  behaviour: >-
    Pairs call in duet, flinging their heads back to deliver the ringing, yelping cry. Most of the
    day is spent perched.
  habitat: >-
    Rivers and dams with tall trees on the bank.
  conservation: >-
    As a top predator of fresh water, it accumulates pesticides and other pollutants carried from
    upstream.
  fieldNotes: >-
    The white head, chest and tail against a chestnut body and black wings are unmistakable. Blotchy
    youngsters are bulkier than an Osprey and lack its neat mask. Resident on all the large rivers,
    and most vocal around dawn.
