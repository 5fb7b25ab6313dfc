- name: Agamidae
  commonName: Agamas
  notes: >-
    Day-active lizards with broad heads, rough scales and long legs. Males flush with colour in the
    breeding season and bob their heads from a prominent perch, but can fade within minutes when
    frightened. Ants and termites form much of their food.

- name: Atractaspididae
  commonName: Stiletto snakes
  notes: >-
    Small-eyed, smooth, burrowing snakes whose long fangs can be swung out sideways, one at a time,
    for use in tight tunnels. They look like several harmless species, which is a good reason never
    to pick up any snake.

- name: Chamaeleonidae
  commonName: Chameleons
  notes: >-
    Slow climbing lizards with independently moving eyes, toes bundled into pincers and a projectile
    tongue. Colour change serves for signalling and temperature control as well as camouflage.
    Although widely feared in folklore, all are harmless.

- name: Colubridae
  commonName: Typical snakes
  notes: >-
    A huge, varied family of mostly slender snakes with large head scales. The majority have no
    venom or only a mild one delivered by rear fangs, but two in Kruger, the boomslang and the twig
    snake, can kill.

- name: Cordylidae
  commonName: Girdled and flat lizards
  notes: >-
    Sun-loving lizards found only in Africa, chiefly in the south. Girdled lizards are ringed with
    spiny scales and bear live young, while flat lizards have fine, granular skin and lay two eggs.
    Both escape danger by wedging themselves into cracks.

- name: Crocodylidae
  commonName: Crocodiles
  notes: >-
    Armoured aquatic predators, more closely related to birds than to lizards. They replace their
    teeth throughout life, can fast for months and take care of their young. The temperature of the
    nest decides the sex of the hatchlings.

- name: Elapidae
  commonName: Cobras, mambas and relatives
  notes: >-
    Snakes with short, fixed fangs at the front of the mouth. Most have venom that attacks the
    nerves, though that of spitting cobras mainly destroys tissue. They avoid people when they can,
    so back away and leave them an escape route.

- name: Gekkonidae
  commonName: Geckos
  notes: >-
    Soft-skinned, mostly nocturnal lizards with lidless eyes. Microscopic hairs on the toe pads let
    many run up walls and across ceilings. They usually lay two hard-shelled eggs, shed their tails
    easily and are entirely harmless.

- name: Gerrhosauridae
  commonName: Plated lizards
  notes: >-
    Lizards of Africa and Madagascar, clad in rectangular scales reinforced with bone. A fold of
    soft skin along each flank allows the stiff body to expand for breathing, meals and eggs. The
    larger species eat plants as well as insects.

- name: Lacertidae
  commonName: Sand lizards and relatives
  notes: >-
    Slim, long-tailed, fast-running lizards of Africa and Eurasia, with fine scales above and larger
    plates on the belly. Most local species hunt on open ground in hot sunshine and lay their eggs
    in sand.

- name: Lamprophiidae
  commonName: House snakes and relatives
  notes: >-
    A largely African group of mostly nocturnal snakes, many with specialised diets such as skinks,
    centipedes or other snakes. Those in this guide are harmless or only mildly venomous. Some
    authorities place the shovel-snouts, centipede-eaters and purple-glossed snakes in other
    families.

- name: Pelomedusidae
  commonName: Side-necked terrapins
  notes: >-
    Freshwater turtles of Africa that tuck the head sideways under the shell instead of pulling it
    straight back. They have clawed, webbed feet, eat mostly animal food and come ashore to bask and
    to bury their eggs.

- name: Psammophiidae
  commonName: Sand and grass snakes
  notes: >-
    Alert, large-eyed snakes that mostly hunt by day, chasing lizards at speed. They have rear fangs
    and generally mild venom. Many polish their scales with a secretion from glands in the snout,
    which may reduce water loss.

- name: Pythonidae
  commonName: Pythons
  notes: >-
    Non-venomous constrictors of Africa, Asia and Australia, including some of the longest snakes
    alive. Small spurs beside the vent are the remnants of hind legs. Unlike most snakes, the
    females stay with their eggs until they hatch.

- name: Scincidae
  commonName: Skinks
  notes: >-
    Glossy lizards with smooth-looking, overlapping scales and hardly any neck. The family shows
    every stage from strong-legged climbers to limbless burrowers. Most can drop the tail to escape,
    and many give birth to live young.

- name: Testudinidae
  commonName: Tortoises
  notes: >-
    Long-lived land reptiles with stumpy, elephant-like hind feet and a bony shell fused to the ribs
    and spine. They are most active in the rainy season. Give them time to cross the road, and never
    pick one up.

- name: Typhlopidae
  commonName: Blind snakes
  notes: >-
    Primitive, harmless burrowers with cylindrical bodies, uniform shiny scales and vestigial eyes
    that do little more than sense light. The small mouth lies beneath the snout. They feed on ants
    and termites and seldom surface unless the soil floods.

- name: Varanidae
  commonName: Monitors
  notes: >-
    The largest lizards, known in South Africa as leguaans. They have long necks, strong claws and a
    forked tongue for following scent. They cannot shed the tail, and use it as a whip, backed up by
    a tenacious bite.

- name: Viperidae
  commonName: Adders
  notes: >-
    Venomous snakes with hinged front fangs that fold against the roof of the mouth. Most are
    thickset and well camouflaged, and stay put when approached instead of fleeing. Bites from the
    local species cause pain and swelling and need urgent medical care.
