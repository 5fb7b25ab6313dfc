- id: little-swift
  commonName: Little Swift
  scientificName: Apus affinis
  afrikaansName: Kleinwindswael
  category: bird
  family: Apodidae
  iucn: LC
  sizeClass: xs
  colours: [black, white]
  habitats: [riverine, camp, rocky, water, grassland, woodland]
  activity: day
  similarSpecies: [white-rumped-swift]
  feeding: >-
    Trawls the air for midges, flying ants and drifting spiders, sometimes far from its colony.
  behaviour: >-
    Glues untidy nests of feathers and grass together in clusters, and circles them in twittering
    packs at dusk. The nests serve as dormitories outside the breeding season.
  habitat: >-
    Open sky around bridges, buildings and cliffs.
  conservation: >-
    Concrete structures have allowed it to increase enormously over the past century.
  fieldNotes: >-
    Stocky and black, with a square tail and a broad white rump that wraps on to the flanks.
    White-rumped Swift is slimmer and fork-tailed. Swarms around the high bridges over the Olifants
    and Letaba throughout the year.

- id: white-rumped-swift
  commonName: White-rumped Swift
  scientificName: Apus caffer
  afrikaansName: Witkruiswindswael
  category: bird
  family: Apodidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [black, white]
  habitats: [camp, riverine, grassland, woodland, rocky, water]
  activity: day
  similarSpecies: [little-swift]
  feeding: >-
    Catches small beetles, flies and winged termites in rapid flight, often quite low down.
  behaviour: >-
    Commandeers the mud nests of striped swallows, lining them with feathers stuck down with saliva.
    It usually flies in pairs or small groups.
  habitat: >-
    Over savanna near culverts, buildings and rock overhangs.
  conservation: >-
    Has spread wherever road building has provided sites for the swallows it evicts.
  fieldNotes: >-
    Slender, with a narrow white crescent on the rump and a deeply forked tail that looks pointed
    when closed. Little Swift's tail is square, and the stockier Horus Swift has a shallower fork.
    Present from August to May around camps and road culverts.

- id: african-palm-swift
  commonName: African Palm Swift
  scientificName: Cypsiurus parvus
  afrikaansName: Palmwindswael
  otherNames: [Palm Swift]
  category: bird
  family: Apodidae
  iucn: LC
  gbifTaxonKey: 2477093
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, grey, black]
  habitats: [camp, riverine]
  activity: day
  similarSpecies: [common-swift, little-swift]
  feeding: >-
    Takes tiny flying insects at about treetop height, with quick, flickering wingbeats.
  behaviour: >-
    Sticks a pad of feathers to a hanging palm frond and glues its eggs to the pad, then incubates
    clinging upright. The chicks hook themselves on with their claws as the leaf thrashes in the
    wind.
  habitat: >-
    Wherever there are tall lala palms or planted palms.
  conservation: >-
    Ornamental palms in towns have greatly enlarged its range.
  fieldNotes: >-
    The thinnest of the swifts, plain mouse-brown with needle-like wings and a long, deeply forked
    tail. It has no white rump. Resident, and easily watched around the palms at Letaba and
    Shingwedzi camps.

- id: common-swift
  commonName: Common Swift
  scientificName: Apus apus
  afrikaansName: Europese Windswael
  otherNames: [European Swift, Eurasian Swift]
  category: bird
  family: Apodidae
  iucn: LC
  gbifTaxonKey: 5228676
  sizeClass: s
  otherSizeClass: xs
  colours: [black, brown]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [african-black-swift, african-palm-swift]
  feeding: >-
    Feeds on termites and other insects carried aloft by rising air ahead of storms.
  behaviour: >-
    Can stay airborne for the whole of its months in Africa, apparently sleeping in flight, and is
    mostly silent here. It even drinks without stopping, skimming the surface of a dam.
  habitat: >-
    High over any landscape, moving with the weather.
  conservation: >-
    Renovation of old buildings is depriving it of nest sites in Europe.
  fieldNotes: >-
    Sooty brown with long, sickle-shaped wings, a forked tail and a dark rump. The upperwing is
    uniform, without the paler inner panel of African Black Swift. Flocks appear suddenly with
    thunderclouds between October and March.

- id: african-black-swift
  commonName: African Black Swift
  scientificName: Apus barbatus
  afrikaansName: Swartwindswael
  otherNames: [Black Swift]
  category: bird
  family: Apodidae
  iucn: LC
  sizeClass: s
  colours: [black, brown]
  habitats: [rocky, grassland]
  activity: day
  similarSpecies: [common-swift, alpine-swift]
  feeding: >-
    Pursues flying ants, beetles and bugs at height, ranging far from its roost each day.
  behaviour: >-
    Screaming parties race along rock faces, where they nest deep inside cracks. Grass and feathers
    caught in mid-air are cemented with saliva into a shallow pad for the eggs.
  habitat: >-
    Cliffs and gorges, and the sky above neighbouring lowlands.
  conservation: >-
    Its inaccessible breeding ledges keep it safe from most human interference.
  fieldNotes: >-
    Very like Common Swift but bulkier, with a whiter throat and inner wing feathers that look paler
    than the black back when seen from above. Resident at Lanner Gorge near Pafuri, and mainly a
    winter visitor to the rest of the park.

- id: alpine-swift
  commonName: Alpine Swift
  scientificName: Tachymarptis melba
  afrikaansName: Witpenswindswael
  scientificSynonyms: [Apus melba]
  category: bird
  family: Apodidae
  iucn: LC
  sizeClass: s
  colours: [brown, white]
  habitats: [rocky, grassland]
  activity: day
  similarSpecies: [african-black-swift, common-swift]
  feeding: >-
    Scoops up airborne insects, covering huge distances in a day with deep, powerful wingbeats.
  behaviour: >-
    Breeds in vertical cracks in mountain cliffs and joins other swifts to feed. Its wings make an
    audible rush as it passes.
  habitat: >-
    Open sky, usually within range of high crags.
  conservation: >-
    Widespread and stable, with nesting sites that may be used for generations.
  fieldNotes: >-
    Much the largest swift, brown above with a white belly and throat divided by a dark breast band.
    Böhm's Spinetail, also white below, is tiny and white-rumped. An occasional visitor from the
    escarpment in any month, flying lowest in overcast weather.

- id: barn-swallow
  commonName: Barn Swallow
  scientificName: Hirundo rustica
  afrikaansName: Europese Swael
  otherNames: [European Swallow]
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [blue, black, white, red]
  habitats: [grassland, woodland, mopane, water, riverine]
  activity: day
  similarSpecies: [wire-tailed-swallow, western-house-martin]
  feeding: >-
    Skims low over grass and water for flies, often circling game animals to catch the insects they
    disturb.
  behaviour: >-
    Comes from as far away as Britain and Siberia, moults during its stay and roosts in reedbeds in
    great numbers.
  habitat: >-
    All open country, especially grassy plains.
  conservation: >-
    Still abundant, though modern farming has reduced its food and nest sites in the north.
  fieldNotes: >-
    Steel blue above and whitish below, with a rusty throat and dark breast band that Wire-tailed
    Swallow lacks. Many look faded and short-tailed on arrival. Present from September to May, and
    the commonest swallow everywhere in summer.

- id: wire-tailed-swallow
  commonName: Wire-tailed Swallow
  scientificName: Hirundo smithii
  afrikaansName: Draadstertswael
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: xs
  colours: [blue, white, orange, brown]
  habitats: [water, riverine, camp]
  activity: day
  similarSpecies: [barn-swallow, lesser-striped-swallow]
  feeding: >-
    Flies very fast just above the water, taking midges, mayflies and small beetles.
  behaviour: >-
    Pairs stay together all year and repair the same open mud cup under a bridge or roof for brood
    after brood.
  habitat: >-
    Rivers and dams, seldom straying far from them.
  conservation: >-
    Bridges and weirs have multiplied the nesting places available to it.
  fieldNotes: >-
    Glossy blue above and clean white below, with a neat chestnut cap and tail streamers so fine
    that they are hard to see. Lesser Striped Swallow is streaked. Perches on the edges of low-water
    bridges, often right beside the car.

- id: lesser-striped-swallow
  commonName: Lesser Striped Swallow
  scientificName: Cecropis abyssinica
  afrikaansName: Kleinstreepswael
  scientificSynonyms: [Hirundo abyssinica]
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [blue, orange, white, black]
  habitats: [camp, riverine, woodland, water, rocky, grassland]
  activity: day
  similarSpecies: [wire-tailed-swallow, red-breasted-swallow]
  feeding: >-
    Hawks small insects around trees and over water, and occasionally eats little fruits.
  behaviour: >-
    Builds a mud bowl with a long entrance tunnel, pellet by pellet. Its song ends in a few
    deliberate, nasal, descending notes. Pairs land at puddles after rain to collect their building
    material.
  habitat: >-
    Woodland near water, bridges and buildings.
  conservation: >-
    Lives happily alongside people, although swifts usurp many of its nests.
  fieldNotes: >-
    The only common swallow here with heavy black streaks on white underparts, set off by an orange
    head and rump. Nests under eaves in most camps; numerous from August to March, with some
    remaining through the winter.

- id: red-breasted-swallow
  commonName: Red-breasted Swallow
  scientificName: Cecropis semirufa
  afrikaansName: Rooiborsswael
  otherNames: [Rufous-chested Swallow]
  scientificSynonyms: [Hirundo semirufa]
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: s
  colours: [blue, orange, red, black]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [mosque-swallow, lesser-striped-swallow]
  feeding: >-
    Catches flies and other insects in slow, gliding flight low over the grass.
  behaviour: >-
    Lives in isolated pairs, which plaster their tunnelled nest to the roof of a road culvert or an
    aardvark burrow. They return to the same site each spring and often rear two broods.
  habitat: >-
    Open, grassy savanna.
  conservation: >-
    Has extended its range along roads and railways by nesting in their drains.
  fieldNotes: >-
    Large, with deep rufous underparts right up to the chin, a blue-black cap reaching below the
    eye, and long streamers. Mosque Swallow has a whitish throat and white wing linings. Look on low
    perches near culverts from August to March.

- id: mosque-swallow
  commonName: Mosque Swallow
  scientificName: Cecropis senegalensis
  afrikaansName: Moskeeswael
  scientificSynonyms: [Hirundo senegalensis]
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: s
  colours: [blue, orange, white]
  habitats: [mopane, woodland, riverine]
  activity: day
  similarSpecies: [red-breasted-swallow]
  feeding: >-
    Forages above the treetops for flying ants and termites, and gathers at bush fires.
  behaviour: >-
    Sails about like a small falcon, giving a nasal, tin-trumpet call. Its mud nest is hidden inside
    a hollow tree, often a baobab.
  habitat: >-
    Tall mopane and other mature woodland near water.
  conservation: >-
    Kruger holds most of the South African population, which relies on very large hollow trees.
  fieldNotes: >-
    A big, rufous-bellied swallow whose pale throat and cheeks and white wing linings separate it
    from Red-breasted Swallow. Present all year, most commonly from Shingwedzi north to Pafuri, and
    rare in the far south.

- id: western-house-martin
  commonName: Western House Martin
  scientificName: Delichon urbicum
  afrikaansName: Huisswael
  otherNames: [Common House Martin, House Martin]
  scientificSynonyms: [Delichon urbica]
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: xs
  colours: [black, blue, white]
  habitats: [grassland, woodland, mopane, rocky]
  activity: day
  similarSpecies: [barn-swallow, little-swift]
  feeding: >-
    Feeds on aphids, small flies and other tiny insects, generally much higher up than swallows.
  behaviour: >-
    Its life in Africa is little known, as millions arrive from Europe yet few are seen and roosts
    are rarely found.
  habitat: >-
    The upper air over savanna and hills.
  conservation: >-
    Declining in western Europe, where insects and nesting places on houses have become scarcer.
  fieldNotes: >-
    Blue-black above and pure white below, with a bold white rump and a short forked tail.
    White-rumped swifts have black bellies. Look among Barn Swallows from October to April, when
    storms force it lower.

- id: brown-throated-martin
  commonName: Brown-throated Martin
  scientificName: Riparia paludicola
  afrikaansName: Afrikaanse Oewerswael
  otherNames: [Plain Martin, African Sand Martin]
  category: bird
  family: Hirundinidae
  iucn: LC
  sizeClass: xs
  colours: [brown, white, grey]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [african-palm-swift, western-house-martin]
  feeding: >-
    Flutters over pools for midges and mosquitoes, sometimes picking them off the surface.
  behaviour: >-
    Lives in flocks and digs nesting tunnels in sandy banks, breeding in the dry season when rivers
    are low.
  habitat: >-
    Broad rivers and dams with exposed sandbanks.
  conservation: >-
    Colonies are easily destroyed by sand mining or sudden rises in water level.
  fieldNotes: >-
    A small, plain brown martin with a white belly and a barely notched tail; a few are brown all
    over. The palm swift has much longer, narrower wings. Local on the Crocodile, Sabie and Olifants
    rivers, mainly in winter.
