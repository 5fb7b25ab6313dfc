- id: house-sparrow
  commonName: House Sparrow
  scientificName: Passer domesticus
  afrikaansName: Huismossie
  otherNames: [Mossie, English Sparrow]
  category: bird
  family: Passeridae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, black, tan]
  habitats: [camp]
  activity: day
  similarSpecies: [southern-grey-headed-sparrow, yellow-throated-petronia]
  feeding: >-
    Lives on crumbs and seeds, and picks dead insects from the fronts of parked cars.
  behaviour: >-
    Chirps persistently from gutters and stuffs its untidy nest under roofs, breeding in almost any
    month.
  habitat: >-
    Buildings and their immediate surroundings, never open bush.
  conservation: >-
    Introduced to South Africa in the late nineteenth century, it seems to have little effect on
    native birds here.
  fieldNotes: >-
    The male has a grey crown, chestnut nape, white cheeks and black bib. Females are dull brown
    with a pale eyebrow, which Southern Grey-headed Sparrow lacks. Resident around shops and
    restaurants in the larger camps.

- id: southern-grey-headed-sparrow
  commonName: Southern Grey-headed Sparrow
  scientificName: Passer diffusus
  afrikaansName: Gryskopmossie
  otherNames: [Grey-headed Sparrow]
  scientificSynonyms: [Passer griseus diffusus]
  category: bird
  family: Passeridae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown]
  habitats: [woodland, camp, mopane, grassland, thicket]
  activity: day
  similarSpecies: [house-sparrow, yellow-throated-petronia]
  feeding: >-
    Shuffles over bare ground for seeds, also taking insects, small fruits and nectar.
  behaviour: >-
    Pairs nest in tree holes, old swallow nests or hollow poles, and join into flocks in the dry
    season.
  habitat: >-
    Thornveld and other open woodland, as well as camps.
  conservation: >-
    Has been extending its range south and west with farming and tree planting.
  fieldNotes: >-
    The sexes are alike, with a plain grey head, an unstreaked rusty-brown back and a small white
    wing bar. House Sparrows have streaked backs. Common throughout the year, both at picnic sites
    and far out in the veld.

- id: yellow-throated-petronia
  commonName: Yellow-throated Petronia
  scientificName: Gymnoris superciliaris
  afrikaansName: Geelvlekmossie
  otherNames: [Yellow-throated Sparrow, Yellow-throated Bush Sparrow]
  scientificSynonyms: [Petronia superciliaris]
  category: bird
  family: Passeridae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, white, tan]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [house-sparrow, southern-grey-headed-sparrow, white-browed-sparrow-weaver]
  feeding: >-
    Walks along branches probing the bark for insects, and gathers seeds on the ground.
  behaviour: >-
    Moves with a walk instead of a sparrow's hop, and calls three or four quick chirps from a
    treetop near its nest hole.
  habitat: >-
    Open broad-leaved woodland and mopane.
  conservation: >-
    Requires dead trees with cavities, and does not move into towns as its relatives do.
  fieldNotes: >-
    Best known by its broad creamy eyebrow and two pale wing bars, since the yellow throat spot is
    usually hidden. A female House Sparrow has a much weaker eyebrow. Fairly common all year in the
    western woodlands.

- id: yellow-fronted-canary
  commonName: Yellow-fronted Canary
  scientificName: Crithagra mozambica
  afrikaansName: Geeloogkanarie
  otherNames: [Yellow-eyed Canary]
  scientificSynonyms: [Serinus mozambicus, Crithagra mozambicus]
  category: bird
  family: Fringillidae
  iucn: LC
  sizeClass: xs
  colours: [yellow, green, grey]
  habitats: [woodland, camp, grassland, riverine, mopane]
  activity: day
  similarSpecies: [golden-breasted-bunting, cape-white-eye]
  feeding: >-
    Eats the seeds of grasses and daisies, along with buds, petals and small insects.
  behaviour: >-
    Small flocks feed low down and fly up to the treetops, where males sing short, sweet, lively
    phrases. The female sits alone on a tiny cup nest while her mate brings her food.
  habitat: >-
    Grassy woodland and river margins.
  conservation: >-
    Heavily trapped for its song in parts of Africa, yet still common.
  fieldNotes: >-
    Bright yellow below and on the rump, with a yellow eyebrow and a dark eye stripe and moustache.
    Weavers are larger, and the bunting has a black and white head. Resident throughout the park and
    frequent on camp lawns.

- id: golden-breasted-bunting
  commonName: Golden-breasted Bunting
  scientificName: Emberiza flaviventris
  afrikaansName: Rooirugstreepkoppie
  category: bird
  family: Emberizidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [yellow, orange, brown, black, white]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [cinnamon-breasted-bunting, yellow-fronted-canary]
  feeding: >-
    Walks with tiny steps over open ground, taking seeds and insects.
  behaviour: >-
    Usually in pairs, it flies up to a low branch when disturbed, showing white outer tail feathers,
    and repeats a simple, ringing song. The white eggs, laid in a frail cup in a shrub, are wreathed
    with fine black scribbles.
  habitat: >-
    Open broad-leaved and mixed woodland.
  conservation: >-
    Widespread and stable, although it needs surface water within reach.
  fieldNotes: >-
    The black and white striped head, golden-orange breast, chestnut back and white wing bars
    separate it from canaries and from the darker Cinnamon-breasted Bunting. Often seen on the edges
    of gravel roads, in every season.

- id: cinnamon-breasted-bunting
  commonName: Cinnamon-breasted Bunting
  scientificName: Emberiza tahapisi
  afrikaansName: Klipstreepkoppie
  otherNames: [Rock Bunting, Cinnamon-breasted Rock Bunting]
  category: bird
  family: Emberizidae
  iucn: LC
  sizeClass: xs
  colours: [brown, orange, black, white]
  habitats: [rocky, woodland, mopane]
  activity: day
  similarSpecies: [golden-breasted-bunting]
  feeding: >-
    Picks grass seeds from between stones, sometimes jumping to pull down a seed head.
  behaviour: >-
    Sings a brief, dry, rattling phrase from a boulder, and nests on the ground in the shelter of a
    rock or tuft.
  habitat: >-
    Rocky slopes, eroded gullies and stony woodland.
  conservation: >-
    Makes use of quarries and road cuttings, so disturbance does it little harm.
  fieldNotes: >-
    Cinnamon brown, with a black throat and a black head striped in white, greyer in females. It has
    no yellow and no white in the wings. Most numerous from December to May, on koppies and along
    the Lebombo hills.
