- id: pied-kingfisher
  commonName: Pied Kingfisher
  scientificName: Ceryle rudis
  afrikaansName: Bontvisvanger
  category: bird
  family: Alcedinidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [giant-kingfisher]
  feeding: >-
    Hovers with its bill pointing straight down, then plunges for small fish, so it can hunt far
    from any perch.
  behaviour: >-
    Lives in twittering family groups, in which extra males help to feed the chicks in a riverbank
    burrow.
  habitat: >-
    Open water on rivers, dams and pans.
  conservation: >-
    Among the world's most numerous kingfishers, but quickly harmed by poisons that reach fish.
  fieldNotes: >-
    The park's only entirely black and white kingfisher. Males have two breast bands and females a
    single broken one. Common all year at bridges and causeways, where it often batters its catch on
    the railing beside waiting cars.

- id: giant-kingfisher
  commonName: Giant Kingfisher
  scientificName: Megaceryle maxima
  afrikaansName: Reusevisvanger
  scientificSynonyms: [Ceryle maxima, Megaceryle maximus]
  category: bird
  family: Alcedinidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [black, white, brown, orange, grey]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [pied-kingfisher]
  feeding: >-
    Dives from a perch for crabs and fish, smashing off a crab's pincers against a rock before
    swallowing it.
  behaviour: >-
    Flies low along its stretch of river with a loud, laughing kak-kak-kak, and digs a very long
    nest tunnel.
  habitat: >-
    Perennial rivers and dams with overhanging trees.
  conservation: >-
    Needs reasonably clear water and steep, undisturbed banks for breeding.
  fieldNotes: >-
    Crow-sized, with a shaggy crest, a huge black bill and white-speckled dark upperparts. Chestnut
    on the male's breast and the female's belly rules out Pied Kingfisher. Resident; the low-water
    bridges near Skukuza and Lower Sabie are favourite perches.

- id: malachite-kingfisher
  commonName: Malachite Kingfisher
  scientificName: Corythornis cristatus
  afrikaansName: Kuifkopvisvanger
  scientificSynonyms: [Alcedo cristata]
  category: bird
  family: Alcedinidae
  iucn: LC
  gbifTaxonKey: 6095338
  sizeClass: xs
  colours: [blue, orange, red, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [african-pygmy-kingfisher]
  feeding: >-
    Drops from a low reed to catch tiny fish, tadpoles and dragonfly nymphs.
  behaviour: >-
    Bobs its head while judging a dive, raises its barred crest when excited and whirrs away just
    above the surface.
  habitat: >-
    Reedy edges of slow rivers, pools and dams.
  conservation: >-
    Disappears from streams that become silted or lose their fringing plants.
  fieldNotes: >-
    A tiny jewel, deep blue and orange with a red bill, black in juveniles. The turquoise cap
    reaches down to the eye, unlike the pygmy kingfisher's. Look low in the reeds beside causeways
    and at Lake Panic, in any month.

- id: african-pygmy-kingfisher
  commonName: African Pygmy Kingfisher
  scientificName: Ispidina picta
  afrikaansName: Dwergvisvanger
  otherNames: [Pygmy Kingfisher]
  scientificSynonyms: [Ceyx pictus]
  category: bird
  family: Alcedinidae
  iucn: LC
  sizeClass: xs
  colours: [blue, orange, purple, red]
  habitats: [woodland, riverine, thicket, camp]
  activity: day
  similarSpecies: [malachite-kingfisher]
  feeding: >-
    Catches spiders, insects and very small frogs or lizards on the ground, rather than fishing.
  behaviour: >-
    Sits quietly in the shade on a low twig. It migrates at night, and often tunnels its nest into
    the wall of an aardvark burrow.
  habitat: >-
    Dense woodland and thickets, frequently away from water.
  conservation: >-
    Many are killed by flying into lit windows while on migration.
  fieldNotes: >-
    Even smaller than a Malachite Kingfisher, with a violet wash on the cheek and a broad orange
    eyebrow beneath the blue crown. Uncommon from October to April; try Pafuri, Punda Maria and
    shady parts of the southern camps.

- id: woodland-kingfisher
  commonName: Woodland Kingfisher
  scientificName: Halcyon senegalensis
  afrikaansName: Bosveldvisvanger
  category: bird
  family: Alcedinidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [blue, white, black, red, grey]
  habitats: [woodland, riverine, camp, mopane, thicket]
  activity: day
  similarSpecies: [brown-hooded-kingfisher, grey-headed-kingfisher, striped-kingfisher]
  feeding: >-
    Swoops on grasshoppers, beetles, lizards and frogs, and only rarely takes a fish.
  behaviour: >-
    Gives one sharp note followed by a long, falling trill, and displays with wings flung open. It
    nests in old barbet and woodpecker holes.
  habitat: >-
    Tall woodland, riverine trees and camps.
  conservation: >-
    Tracked birds spend the dry season north of the equator, so it depends on savanna in several
    countries.
  fieldNotes: >-
    Electric blue, with black shoulders and a pale head; the bill is red above and black below,
    whereas Brown-hooded's is all red. Most arrive in November, filling every camp with noise, and
    are gone by April.

- id: brown-hooded-kingfisher
  commonName: Brown-hooded Kingfisher
  scientificName: Halcyon albiventris
  afrikaansName: Bruinkopvisvanger
  category: bird
  family: Alcedinidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, blue, red, tan, black, white]
  habitats: [woodland, riverine, camp, thicket, mopane]
  activity: day
  similarSpecies: [striped-kingfisher, grey-headed-kingfisher, woodland-kingfisher]
  feeding: >-
    Watches the ground from a branch for crickets, geckos, scorpions and small snakes.
  behaviour: >-
    Pairs remain on their territory all year and call with a short, descending series of whistles.
    They burrow into the banks of dry gullies.
  habitat: >-
    Woodland, thickets and camp gardens, with or without water.
  conservation: >-
    Has taken to suburbs and road cuttings, which provide lawns and nesting banks.
  fieldNotes: >-
    Has a streaky brown head, buff flanks, blue wings and tail, and a red bill with a dark tip.
    Striped Kingfisher is smaller, with a black eye stripe. Common, and the dry-land kingfisher most
    often seen in winter.

- id: grey-headed-kingfisher
  commonName: Grey-headed Kingfisher
  scientificName: Halcyon leucocephala
  afrikaansName: Gryskopvisvanger
  otherNames: [Grey-hooded Kingfisher, Chestnut-bellied Kingfisher]
  category: bird
  family: Alcedinidae
  iucn: LC
  sizeClass: s
  colours: [grey, blue, brown, red, orange]
  habitats: [woodland, riverine, mopane]
  activity: day
  similarSpecies: [brown-hooded-kingfisher, woodland-kingfisher]
  feeding: >-
    Eats chiefly grasshoppers and other large insects, with a few lizards, taken in a steep drop
    from a shaded perch.
  behaviour: >-
    Much quieter than its relatives, giving a weak, chattering trill. Pairs come south from the
    tropics to nest in stream banks.
  habitat: >-
    Mature woodland near seasonal watercourses.
  conservation: >-
    Uncommon at this end of its range, where flash floods can destroy its burrows.
  fieldNotes: >-
    The plain ash-grey head, chestnut belly and wholly red bill separate it from Brown-hooded
    Kingfisher, and the wings are a deeper cobalt. A sparse summer visitor, seen from the southern
    rivers north to Pafuri.

- id: striped-kingfisher
  commonName: Striped Kingfisher
  scientificName: Halcyon chelicuti
  afrikaansName: Gestreepte Visvanger
  category: bird
  family: Alcedinidae
  iucn: LC
  gbifTaxonKey: 5228300
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, white, blue, grey]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [brown-hooded-kingfisher, woodland-kingfisher]
  feeding: >-
    Feeds mostly on grasshoppers, spotted from a high, bare twig and carried back to be beaten.
  behaviour: >-
    Mates face each other on a treetop and flick their wings open and shut while trilling. They
    breed in tree cavities.
  habitat: >-
    Dry, open woodland, often a long way from water.
  conservation: >-
    Each pair needs a sizeable territory with old barbet holes, and suffers when dead trees are
    felled.
  fieldNotes: >-
    Small and rather drab, with a streaked cap, a black line through the eye and a white collar. The
    bill is dark above and red below, the reverse of Woodland Kingfisher's. A fairly common resident
    of open woodland across the park, easily missed until it calls.
