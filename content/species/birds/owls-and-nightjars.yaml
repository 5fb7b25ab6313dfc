- id: spotted-eagle-owl
  commonName: Spotted Eagle-Owl
  scientificName: Bubo africanus
  afrikaansName: Gevlekte Ooruil
  category: bird
  family: Strigidae
  iucn: LC
  sizeClass: l
  colours: [grey, brown, white]
  habitats: [woodland, rocky, mopane, grassland, camp]
  activity: night
  similarSpecies: [verreauxs-eagle-owl, southern-white-faced-owl]
  feeding: >-
    Takes beetles, crickets, rodents and roosting birds, gliding down from a low perch or chasing
    them on foot.
  behaviour: >-
    The male's double hoot is answered by a triple one from his mate. Eggs are often laid on the
    ground among rocks.
  habitat: >-
    Rocky outcrops, open woodland and grassland edges.
  conservation: >-
    Lives comfortably in towns, but great numbers die on roads and from rat poison.
  fieldNotes: >-
    A grey-brown owl with upright ear tufts, yellow eyes and finely barred underparts. Verreaux's
    Eagle-Owl is much larger and dark-eyed. Night drives throughout the park find it standing in the
    road or on a signpost.

- id: verreauxs-eagle-owl
  commonName: Verreaux's Eagle-Owl
  scientificName: Ketupa lactea
  afrikaansName: Reuse-ooruil
  otherNames: [Giant Eagle Owl, Milky Eagle Owl]
  scientificSynonyms: [Bubo lacteus]
  category: bird
  family: Strigidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [grey, brown, white, pink]
  habitats: [riverine, woodland, mopane]
  activity: both
  similarSpecies: [spotted-eagle-owl]
  feeding: >-
    Powerful enough to kill hares, genets, guineafowl and other owls, yet also bothers with frogs
    and beetles.
  behaviour: >-
    Pairs exchange deep grunts at dusk and take over the stick nests of eagles or vultures.
    Youngsters beg with a long, mournful whistle.
  habitat: >-
    Big trees along rivers and in open savanna.
  conservation: >-
    Needs large territories with old trees, and can be poisoned through its prey.
  fieldNotes: >-
    Africa's biggest owl is milky grey, with a black-rimmed face and dark eyes under startling pink
    lids. Spotted Eagle-Owl has yellow eyes. Often seen by day on shaded limbs along the Sabie,
    Timbavati and Shingwedzi rivers.

- id: pearl-spotted-owlet
  commonName: Pearl-spotted Owlet
  scientificName: Glaucidium perlatum
  afrikaansName: Witkoluil
  otherNames: [Pearl-spotted Owl]
  category: bird
  family: Strigidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, white]
  habitats: [woodland, mopane, camp, riverine, thicket]
  activity: both
  similarSpecies: [african-barred-owlet, african-scops-owl]
  feeding: >-
    Catches insects, lizards and mice, and tackles birds almost as heavy as itself.
  behaviour: >-
    Often hunts in daylight, attracting a scolding mob. Its whistles climb to a crescendo, pause,
    then fall away in long slurs.
  habitat: >-
    Open thornveld and mopane with old barbet or woodpecker holes.
  conservation: >-
    Common, provided that dead wood with nest cavities is not taken for fuel.
  fieldNotes: >-
    Tiny and round-headed, with a streaked breast, white-spotted back and two black false eyes on
    the nape. African Barred Owlet has bars on the head and chest. Resident in most camps, and
    easiest to see on winter mornings.

- id: african-barred-owlet
  commonName: African Barred Owlet
  scientificName: Glaucidium capense
  afrikaansName: Gebande Uil
  otherNames: [Barred Owl]
  category: bird
  family: Strigidae
  iucn: LC
  gbifTaxonKey: 5232102
  sizeClass: s
  colours: [brown, white]
  habitats: [riverine, woodland, thicket, camp]
  activity: both
  similarSpecies: [pearl-spotted-owlet, african-scops-owl]
  feeding: >-
    Drops from a branch on to beetles, scorpions, frogs and the odd small bird or mouse.
  behaviour: >-
    Calls at dusk with a run of level, purring notes. It is less active by day than the
    Pearl-spotted Owlet, but sometimes sits in view.
  habitat: >-
    Tall riverine woodland and thickets with an open floor.
  conservation: >-
    Depends on natural holes in mature trees, which floods and woodcutting remove.
  fieldNotes: >-
    A dumpy little owl with a finely barred head, a row of white shoulder spots and a boldly spotted
    belly. It has no false eyes behind. Uncommon; listen all year along wooded rivers such as the
    Sabie and the Crocodile.

- id: african-scops-owl
  commonName: African Scops Owl
  scientificName: Otus senegalensis
  afrikaansName: Skopsuil
  otherNames: [Scops Owl]
  category: bird
  family: Strigidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, brown]
  habitats: [woodland, mopane, camp, riverine]
  activity: both
  similarSpecies: [southern-white-faced-owl, pearl-spotted-owlet]
  feeding: >-
    Feeds on moths, crickets, beetles and scorpions, caught on the ground or in a short aerial
    sally.
  behaviour: >-
    Repeats a frog-like prrrup every few seconds through the night. By day it stretches thin against
    a trunk with its eyes closed to slits.
  habitat: >-
    Dry woodland and mopane with rough-barked trees.
  conservation: >-
    Plentiful in protected bushveld, where hollow branches for nesting are left in place.
  fieldNotes: >-
    A minute, bark-patterned owl with ear tufts and yellow eyes. The larger Southern White-faced Owl
    has a white face edged in black. It uses the same daytime roost for weeks, so ask staff at
    Satara and other camps.

- id: southern-white-faced-owl
  commonName: Southern White-faced Owl
  scientificName: Ptilopsis granti
  afrikaansName: Witwanguil
  otherNames: [White-faced Owl, Southern White-faced Scops Owl]
  scientificSynonyms: [Otus leucotis granti, Ptilopsus granti]
  category: bird
  family: Strigidae
  iucn: LC
  sizeClass: m
  colours: [grey, white, black, orange]
  habitats: [woodland, mopane, grassland]
  activity: night
  similarSpecies: [african-scops-owl, spotted-eagle-owl]
  feeding: >-
    Hunts mainly mice, along with large insects, spiders and small birds, working from one low perch
    to another.
  behaviour: >-
    Gives a stuttering, bubbling hoot. Rather than using a hole, it usually lays in another bird's
    abandoned stick nest.
  habitat: >-
    Thorn savanna and dry woodland with sparse ground cover.
  conservation: >-
    Local numbers swing with rodent outbreaks, but no lasting decline is known.
  fieldNotes: >-
    Pale grey, with ear tufts and fiery orange eyes in a white face framed by black brackets.
    African Scops Owl is much smaller and grey-faced. An uncommon resident, met now and then on
    night drives through thornveld.

- id: african-wood-owl
  commonName: African Wood Owl
  scientificName: Strix woodfordii
  afrikaansName: Bosuil
  otherNames: [Wood Owl]
  category: bird
  family: Strigidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, white]
  habitats: [riverine, thicket, camp]
  activity: night
  similarSpecies: [african-barred-owlet, spotted-eagle-owl]
  feeding: >-
    Snatches insects from leaves and the ground, and also eats frogs, shrews and sleeping birds.
  behaviour: >-
    Mates roost side by side in tangled creepers and duet after dark with rhythmic hoots, the
    female's voice the higher.
  habitat: >-
    Closed riverine forest with large, hollow trees.
  conservation: >-
    Its narrow strip of habitat in the park is vulnerable to severe floods and drought.
  fieldNotes: >-
    A medium-sized, warm brown owl with a barred belly, yellow bill and dark eyes in a pale face.
    Unlike the eagle-owls it has no ear tufts. Very local; listen at night along the Luvuvhu and the
    Sabie near Skukuza.

- id: western-barn-owl
  commonName: Western Barn Owl
  scientificName: Tyto alba
  afrikaansName: Nonnetjie-uil
  otherNames: [Barn Owl]
  category: bird
  family: Tytonidae
  iucn: LC
  gbifTaxonKey: 2497921
  sizeClass: m
  otherSizeClass: l
  colours: [white, tan, grey, brown]
  habitats: [woodland, grassland, rocky, camp, mopane]
  activity: night
  similarSpecies: [southern-white-faced-owl]
  feeding: >-
    Eats rats, mice and shrews, which it can pinpoint by sound alone in complete darkness.
  behaviour: >-
    Utters a drawn-out screech instead of a hoot. In years of rodent plenty it raises large broods
    in quick succession.
  habitat: >-
    Open savanna, roosting in roofs, hollow trees, cliffs and Hamerkop nests.
  conservation: >-
    Valued by farmers as a rat catcher, yet often killed by the poisons meant for its prey.
  fieldNotes: >-
    Golden buff and grey above and white beneath, with dark eyes in a heart-shaped face. No other
    common owl here looks so pale in a spotlight. Resident throughout, and often heard around camp
    buildings after dark.

- id: fiery-necked-nightjar
  commonName: Fiery-necked Nightjar
  scientificName: Caprimulgus pectoralis
  afrikaansName: Afrikaanse Naguil
  otherNames: [Litany Bird]
  category: bird
  family: Caprimulgidae
  iucn: LC
  gbifTaxonKey: 2496865
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, orange, tan]
  habitats: [woodland, mopane, thicket, riverine, camp]
  activity: night
  similarSpecies: [square-tailed-nightjar, european-nightjar]
  feeding: >-
    Darts up from a perch to engulf beetles and moths, feeding longest when the moon is bright.
  behaviour: >-
    Sings a quavering whistle remembered as "Good Lord, deliver us". The eggs are laid directly on
    fallen leaves.
  habitat: >-
    Well-developed woodland with deep leaf litter for roosting.
  conservation: >-
    Common, though sitting on roads at night makes it a frequent victim of traffic.
  fieldNotes: >-
    Mottled like dead leaves, with a rich rufous collar; males flash large white tail corners.
    Square-tailed Nightjar has pale edges along the whole tail and churrs. Heard from nearly every
    camp, above all on moonlit nights in late winter and spring.

- id: square-tailed-nightjar
  commonName: Square-tailed Nightjar
  scientificName: Caprimulgus fossii
  afrikaansName: Laeveldnaguil
  otherNames: [Mozambique Nightjar, Gabon Nightjar]
  category: bird
  family: Caprimulgidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, tan, white]
  habitats: [grassland, woodland, riverine, mopane]
  activity: night
  similarSpecies: [fiery-necked-nightjar, european-nightjar]
  feeding: >-
    Hawks beetles, moths and winged termites low over clearings and water from dusk onwards.
  behaviour: >-
    Churrs from the ground for minutes on end, shifting speed and pitch like a small engine changing
    gear.
  habitat: >-
    Open, sandy savanna and riverbeds, commonly close to water.
  conservation: >-
    Secure in the Lowveld, although its unprotected eggs are lost to fires and hooves.
  fieldNotes: >-
    Shows a pale bar across the folded wing, and white or buff running the full length of the outer
    tail. Its cheeks are grey-brown, where a Fiery-necked Nightjar's are rufous. Regularly found on
    gravel roads during night drives, in all seasons.

- id: european-nightjar
  commonName: European Nightjar
  scientificName: Caprimulgus europaeus
  afrikaansName: Europese Naguil
  otherNames: [Eurasian Nightjar]
  category: bird
  family: Caprimulgidae
  iucn: LC
  gbifTaxonKey: 8109681
  sizeClass: m
  colours: [grey, brown]
  habitats: [woodland, mopane, riverine, camp]
  activity: both
  similarSpecies: [fiery-necked-nightjar, square-tailed-nightjar]
  feeding: >-
    Chases moths and beetles in silent, wheeling flight, spotting them against the evening sky.
  behaviour: >-
    Sleeps lengthways along a horizontal branch, while the local nightjars normally roost on the
    ground. It seldom sings in Africa.
  habitat: >-
    Woodland with large trees next to open feeding areas.
  conservation: >-
    Loss of heathland and of night-flying insects has reduced it in parts of Europe.
  fieldNotes: >-
    Bigger, greyer and longer-winged than the resident species, with a dark shoulder and no rufous
    collar. Present between September and April, mostly from November; inspect odd lumps on thick
    branches in camps and at picnic sites.
