- id: nile-crocodile
  commonName: Nile Crocodile
  scientificName: Crocodylus niloticus
  afrikaansName: Nylkrokodil
  otherNames: [Croc, Flatdog]
  category: reptile
  family: Crocodylidae
  iucn: LC
  sizeClass: xl
  colours: [grey, green, brown, tan, black, yellow]
  habitats: [water, riverine]
  activity: both
  similarSpecies: [water-monitor]
  feeding: >-
    Adults live mainly on catfish, but also seize drinking antelope and drown them. Hatchlings catch
    insects and frogs.
  behaviour: >-
    Basks with its jaws open to shed heat. The female guards eggs buried in a sandbank for three
    months, then carries the young to water in her mouth.
  habitat: >-
    Rivers, dams and even small seasonal pools.
  conservation: >-
    Vulnerable in South Africa. A disease that hardens body fat killed many in the Olifants Gorge in
    2008.
  fieldNotes: >-
    Huge and armoured, with a saw-edged tail; a swimming water monitor is slimmer and holds its head
    up on a long neck. Easiest to see on winter mornings at Sunset Dam and on Olifants sandbanks.
    Crocodiles kill people, so stay well back from any water's edge.

- id: leopard-tortoise
  commonName: Leopard Tortoise
  scientificName: Stigmochelys pardalis
  afrikaansName: Bergskilpad
  otherNames: [Mountain tortoise]
  scientificSynonyms: [Geochelone pardalis, Psammobates pardalis]
  category: reptile
  family: Testudinidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [yellow, brown, black, tan, grey]
  habitats: [grassland, woodland, mopane, thicket, camp, riverine, rocky]
  activity: day
  similarSpecies: [spekes-hinged-tortoise]
  feeding: >-
    Grazes grasses, herbs and succulents, and gnaws bones and hyena droppings for calcium.
  behaviour: >-
    Males ram and overturn each other in the breeding season. It stores water for dry spells and
    voids this reserve if picked up, which can prove fatal.
  habitat: >-
    Open savanna and bushveld of every kind.
  conservation: >-
    Widespread, but veld fires, vehicles and the low strands of electric fences kill many.
  fieldNotes: >-
    The park's largest tortoise, with a high-domed yellow shell flecked in black that fades to
    grey-brown with age. Speke's hinged tortoise is smaller and flatter. Often drinks from puddles
    on tar roads after summer rain; check that none has crept under your car before moving off.

- id: spekes-hinged-tortoise
  commonName: Speke's Hinged Tortoise
  scientificName: Kinixys spekii
  otherNames: [Speke's hinge-back tortoise, Hingeback]
  scientificSynonyms: [Kinixys belliana spekii]
  category: reptile
  family: Testudinidae
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, tan, yellow, black]
  habitats: [woodland, thicket, rocky, mopane]
  activity: day
  similarSpecies: [leopard-tortoise, marsh-terrapin]
  feeding: >-
    Eats herbs, fallen fruit and mushrooms and, unusually for a tortoise, hunts millipedes and
    snails.
  behaviour: >-
    A hinge across the rear of the upper shell lets adults clamp it down over the hind legs. It sits
    out the dry season in a burrow or crevice.
  habitat: >-
    Well-wooded bushveld, often on stony ground.
  conservation: >-
    Has lost much Lowveld habitat to sugar cane and settlement, making Kruger an important refuge.
  fieldNotes: >-
    Hand-sized, with a long, low, smooth shell and concentric light and dark zones on each plate. A
    young leopard tortoise is much rounder and higher. Most often found crossing roads in the south
    on warm mornings and evenings after rain.

- id: serrated-hinged-terrapin
  commonName: Serrated Hinged Terrapin
  scientificName: Pelusios sinuatus
  afrikaansName: Grootwaterskilpad
  otherNames: [Serrated turtle, East African serrated mud turtle]
  category: reptile
  family: Pelomedusidae
  sizeClass: s
  colours: [black, grey, brown, green]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [marsh-terrapin]
  feeding: >-
    Crushes snails and mussels, catches frogs and insects, scavenges at carcasses and plucks ticks
    from wallowing buffalo.
  behaviour: >-
    Basks in rows on logs, rocks and the backs of hippos. A hinged flap beneath the shell closes
    over its head and forelegs.
  habitat: >-
    Permanent rivers and dams.
  conservation: >-
    Common, although crocodiles take adults and monitors dig up nests. Being fed from cars draws it
    onto roads.
  fieldNotes: >-
    The larger of the common terrapins, with a domed blackish shell whose rear edge is toothed, most
    clearly in the young. The marsh terrapin is flatter and browner. Look down from almost any
    low-water bridge or hide once the sun is well up.

- id: marsh-terrapin
  commonName: Marsh Terrapin
  scientificName: Pelomedusa subrufa
  afrikaansName: Gewone waterskilpad
  otherNames: [Helmeted terrapin, African helmeted turtle]
  category: reptile
  family: Pelomedusidae
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, grey, green, tan]
  habitats: [water, grassland, woodland, mopane]
  activity: day
  similarSpecies: [serrated-hinged-terrapin]
  feeding: >-
    Takes tadpoles, insects, water plants and carrion, and groups have been seen dragging drinking
    doves underwater.
  behaviour: >-
    Buries itself when its pan dries and reappears with the rains, sometimes walking a long way to
    new water. It gives off a foul musk if molested.
  habitat: >-
    Temporary pans, wallows and roadside pools, generally without crocodiles.
  conservation: >-
    Has benefited from farm dams. Genetic studies show that the old, Africa-wide species is really
    several, whose status is still being worked out.
  fieldNotes: >-
    Small, with a flat, olive-brown, often mud-caked shell that has neither the hinge nor the
    toothed rim of the serrated terrapin. In summer, watch for little heads poking from rain-filled
    pans anywhere in the park.
